import { useCallback, useEffect } from 'react';

import { purgeDeletedRecords } from '../services/sync/purge';
import { usePlatform, useStores } from './AppContext';
import { useForegroundEffect } from './useForegroundEffect';

/** At launch and on each return to the foreground: syncs, or with no account purges old deletions. */
export function useBackgroundSync() {
  const { account } = useStores();
  const { files } = usePlatform();

  const purgeGuestLog = useCallback(() => {
    const { email, log } = account.getState();
    // A failed purge changes nothing, and the next one makes up for it.
    if (email === null) purgeDeletedRecords(log, files).catch(() => {});
  }, [account, files]);

  useEffect(purgeGuestLog, [purgeGuestLog]);
  useForegroundEffect(purgeGuestLog);

  useEffect(() => {
    const disableSync = account.getState().enableSync();
    return () => {
      disableSync();
    };
  }, [account]);
  useForegroundEffect(account.getState().reconnectSync);
}
