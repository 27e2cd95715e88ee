import { useState } from 'react';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { usePagedLogQuery } from '../../../context/queries';
import { RETENTION_DAYS } from '../../../services/sync/purge';
import DeletedRecordRow from './DeletedRecordRow';

const GROUPS = {
  all: { label: 'All', emptyTitle: 'Nothing deleted' },
  catches: { label: 'Catches', emptyTitle: 'No deleted catches' },
  marks: { label: 'Marks', emptyTitle: 'No deleted marks' },
  boat: { label: 'Boat', emptyTitle: 'No deleted boat records' },
};
const RETENTION_TEXT = `What you delete stays here for ${RETENTION_DAYS} days, then goes for good.`;

/** Lists deleted records and restores them. */
export default function RecentlyDeletedScreen() {
  const { deletedRecords } = useServices();
  const { showSuccess, showError } = useFeedback();
  const [group, setGroup] = useState('all');
  const query = usePagedLogQuery(['deletedRecords', group], (services, offset) =>
    services.deletedRecords.search(group, offset),
  );

  const restoreRecord = ({ type, id }) =>
    deletedRecords.restore(type, id).then(
      () => showSuccess('Restored'),
      (error) => showError('Couldn’t restore it', error),
    );

  const header = (
    <>
      <ChipRow>
        {Object.entries(GROUPS).map(([key, { label }]) => (
          <Chip key={key} label={label} isSelected={key === group} onPress={() => setGroup(key)} />
        ))}
      </ChipRow>
      {query.items.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          {RETENTION_TEXT}
        </AppText>
      )}
    </>
  );

  return (
    <Screen title="Recently Deleted" isScrollable={false}>
      <RowList
        query={query}
        header={header}
        renderRow={(item) => <DeletedRecordRow item={item} onRestore={() => restoreRecord(item)} />}
        emptyState={
          <EmptyState
            icon="trash-outline"
            title={GROUPS[group].emptyTitle}
            message={RETENTION_TEXT}
          />
        }
      />
    </Screen>
  );
}
