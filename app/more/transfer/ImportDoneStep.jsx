import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ImportCounts from './ImportCounts';
import SkippedList from './SkippedList';

/**
 * The last step of an import: its counts, the way to the new records, and Undo.
 * @param {{ fileName, addedCount, duplicateCount, skipped }} result
 */
export default function ImportDoneStep({ content, result, onView, onUndo }) {
  const { title, formatRecords, viewLabel } = content;
  const hasOmissions = result.duplicateCount > 0 || result.skipped.length > 0;
  return (
    <Screen title={title} footer={<Button label={viewLabel} onPress={onView} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={`${formatRecords(result.addedCount)} added`}
        message="Saved on this phone."
      />
      {hasOmissions && (
        <ImportCounts
          fileName={result.fileName}
          newLabel="Added"
          counts={{ ...result, newCount: result.addedCount }}
        />
      )}
      <SkippedList skipped={result.skipped} />
      <Button
        label="Undo Import"
        icon="arrow-undo-outline"
        variant="dangerText"
        onPress={() => onUndo(result)}
      />
    </Screen>
  );
}
