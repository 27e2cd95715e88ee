import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ platform, services, stores }`. */
export const AppContext = createContext(null);

export const usePlatform = () => useContext(AppContext).platform;
export const useServices = () => useContext(AppContext).services;
export const useStores = () => useContext(AppContext).stores;

/** Subscribes to a slice of the store `name`. */
export function useAppStore(name, selector) {
  return useStore(useStores()[name], selector);
}

export const useUnits = () => useAppStore('settings', (settings) => settings.units);
export const useRegionCode = () => useAppStore('settings', (settings) => settings.regionCode);
export const useIsOnline = () => useAppStore('network', (network) => network.isOnline);
