import { shareAsync } from 'expo-sharing';

export const share = {
  /**
   * Opens the system share sheet for a local file.
   * @param {{ mimeType: string, UTI?: string, dialogTitle: string }} options
   */
  shareFile: (uri, options) => shareAsync(uri, options),
};
