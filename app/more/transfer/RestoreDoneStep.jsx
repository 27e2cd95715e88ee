import Button from '../../../components/Button';
import DetailRow from '../../../components/DetailRow';
import EmptyState from '../../../components/EmptyState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { formatNumber } from '../../../domain/text';

/** What a restore changed. */
export default function RestoreDoneStep({ result, onDone }) {
  const { restoredCount, photoCount, unchangedCount, deletedCount } = result;
  const hasChanges = restoredCount + photoCount + deletedCount > 0;
  return (
    <Screen title="Restore" footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={hasChanges ? 'Backup restored' : 'Nothing new in this backup'}
        message={
          hasChanges
            ? 'Saved on this phone.'
            : 'This phone has the same records, or later changes to them. Anything you deleted since is in Recently Deleted for 30 days.'
        }
      />
      <RowGroup>
        <DetailRow
          icon="add-circle-outline"
          label="Records added or updated"
          value={formatNumber(restoredCount)}
        />
        <DetailRow icon="image-outline" label="Photos added" value={formatNumber(photoCount)} />
        <DetailRow
          icon="phone-portrait-outline"
          label="Same or newer on this phone"
          value={formatNumber(unchangedCount)}
        />
        {deletedCount > 0 && (
          <DetailRow
            icon="trash-outline"
            label="Deleted, as in the backup"
            value={formatNumber(deletedCount)}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
