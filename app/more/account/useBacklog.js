import { useEffect } from 'react';

import { useAppStore } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { getBacklog } from '../../../services/sync/backlog';

/** Queries what differs between the log and its backup, again after each write and each sync. */
export function useBacklog() {
  const phase = useAppStore('account', (account) => account.syncStatus.phase);
  const query = useLogQuery(['backlog'], ({ database }) => getBacklog(database));
  const { refetch } = query;
  useEffect(() => {
    refetch();
  }, [phase, refetch]);
  return query;
}
