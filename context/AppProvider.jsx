import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openDeviceServices } from '../services/openDeviceServices';
import { openLogServices } from '../services/openLogServices';
import { createStores } from '../stores/createStores';
import { AppContext } from './AppContext';
import { createQueryClient } from './queries';
import { ThemeProvider } from './ThemeContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Opens the databases and loads the stores. Returns the value of `AppContext`. */
export async function openApplication(platform) {
  const [stores, deviceServices, logServices] = await Promise.all([
    createStores(platform),
    openDeviceServices(platform),
    openLogServices(platform),
  ]);
  return { platform, stores, services: { ...deviceServices, ...logServices } };
}

/** Provides an opened application, its theme, and a query cache that follows its data. */
export function AppProvider({ application, children }) {
  const { platform, services, stores } = application;
  const [queryClient] = useState(createQueryClient);
  const themePreference = useStore(stores.settings, (settings) => settings.theme);

  useEffect(() => {
    const invalidateQueries = (scope) => queryClient.invalidateQueries({ queryKey: [scope] });
    const unsubscribeFunctions = [
      services.records.subscribe(() => invalidateQueries('log')),
      services.reference.subscribe(() => invalidateQueries('reference')),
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
