/**
 * Reduces an Expo permission response to 'granted', 'undetermined' (the phone will ask) or
 * 'blocked' (only the system settings can grant it).
 */
export function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}
