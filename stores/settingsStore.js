import { detectRegionCode } from '../domain/regions';
import { createPersistedStore } from './createPersistedStore';

/** The user's preferences. Change them with `store.setState`. */
export function createSettingsStore(platform) {
  const locale = platform.system.getLocale();
  return createPersistedStore(platform, 'settings', () => ({
    units: locale.countryCode === 'US' ? 'imperial' : 'metric',
    regionCode: detectRegionCode(locale),
    theme: 'system',
    launchTabName: 'Fish',
    prefersGridMap: false,
    vesselId: null,
  }));
}
