import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { useLogQuery } from '../../../context/queries';
import { formatRelativeDate, getDeviceTimeZone } from '../../../domain/time';

/**
 * The first step of an import: what it takes, how to get the file, and the last import.
 * @param {{ title, type, formatRecords, intro, steps, chooseLabel }} content
 */
export default function ImportStartStep({ content, onChooseFile, onUndo }) {
  const { title, type, formatRecords, intro, steps, chooseLabel } = content;
  const { data: lastImport } = useLogQuery(['lastImport', type], ({ importHistory }) =>
    importHistory.getLastImport(type),
  );
  return (
    <Screen
      title={title}
      footer={<Button label={chooseLabel} icon="document-outline" onPress={onChooseFile} />}
    >
      {lastImport && (
        <>
          <SectionHeader
            title="Last import"
            actionLabel="Undo import"
            onAction={() => onUndo(lastImport)}
          />
          <RowGroup>
            <ListRow
              icon="checkmark"
              tone="success"
              title={lastImport.fileName}
              subtitle={`${formatRecords(lastImport.addedCount)} · ${formatRelativeDate(lastImport.importedAt, getDeviceTimeZone())}`}
            />
          </RowGroup>
        </>
      )}
      <EmptyState {...intro} />
      <RowGroup>
        {steps.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </RowGroup>
    </Screen>
  );
}
