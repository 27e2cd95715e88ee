import { openURL } from 'expo-linking';

export const dialer = {
  /**
   * Opens a `tel:` URL. Resolves to false if the device cannot call, and on iOS also if the user
   * declines the system's prompt. `canOpenURL` is no test: it needs entries in both manifests.
   */
  open: (url) => openURL(url).then(Boolean, () => false),
};
