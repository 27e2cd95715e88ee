import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { openDeviceServices } from '../services/openDeviceServices';
import { createAccountStore } from '../stores/accountStore';
import { createStores } from '../stores/createStores';
import { AppContext } from './AppContext';
import { createQueryClient, reloadQueries } from './queries';
import { ThemeProvider } from './ThemeContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Opens the databases and loads the stores. Returns the `application` of `AppProvider`. */
export async function openApplication(platform) {
  const [stores, deviceServices] = await Promise.all([
    createStores(platform),
    openDeviceServices(platform),
  ]);
  const account = await createAccountStore(platform, deviceServices.api);
  account.subscribe(({ log }, previous) => {
    // A course names one of the previous account's marks.
    if (log !== previous.log && previous.email !== null) stores.course.getState().endCourse();
  });
  return { platform, stores: { ...stores, account }, deviceServices };
}

/** Provides an opened application with the current account's log. Another log remounts `children`. */
export function AppProvider({ application: { platform, stores, deviceServices }, children }) {
  const log = useStore(stores.account, (account) => account.log);
  const application = useMemo(
    () => ({ platform, stores, services: { ...deviceServices, ...log } }),
    [platform, stores, deviceServices, log],
  );
  return (
    <LogProvider key={log.logName} application={application}>
      {children}
    </LogProvider>
  );
}

/** Provides `AppContext`, the theme, and a query cache that follows the data. */
function LogProvider({ application, children }) {
  const { platform, services, stores } = application;
  const [queryClient] = useState(createQueryClient);
  const themePreference = useStore(stores.settings, (settings) => settings.theme);

  useEffect(() => {
    const unsubscribeFunctions = [
      services.records.subscribe(() => reloadQueries(queryClient, ['log'])),
      services.reference.subscribe(() => reloadQueries(queryClient, ['reference'])),
      platform.network.subscribe((isOnline) => stores.network.setState({ isOnline })),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [platform, services, stores, queryClient]);

  useEffect(() => platform.system.setTheme(themePreference), [platform, themePreference]);

  useForegroundEffect(
    useCallback(() => {
      stores.position.getState().restart();
      focusManager.onFocus();
    }, [stores]),
  );

  return (
    <AppContext value={application}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
