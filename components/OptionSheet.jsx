import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/**
 * A sheet that picks one option and closes. Its children follow the options.
 * @param {{ value: any, label: string, description?: string,
 *   leading?: import('react').ReactNode }[]} options
 */
export default function OptionSheet({ title, options, value, onSelect, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="checkmark-circle" />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
