import { useQuery } from '@tanstack/react-query';

import { useAppStore, useIsOnline, useRegionCode, useUnits } from './AppContext';

/**
 * Keeps the units and region with the account, for the next phone that signs in. A failed upload is
 * tried again on reconnect and on return to the foreground.
 */
export function usePreferenceUpload() {
  const { email, isSessionExpired, uploadPreferences } = useAppStore(
    'account',
    (account) => account,
  );
  const preferences = { units: useUnits(), regionCode: useRegionCode() };
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['preferenceUpload', email, preferences],
    queryFn: () => uploadPreferences(preferences).then(() => preferences),
    enabled: isOnline && email !== null && !isSessionExpired,
  });
}
