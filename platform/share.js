import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const share = {
  /**
   * Opens the system share sheet for a local file.
   * @param {{ mimeType: string, UTI?: string, dialogTitle: string }} options
   */
  shareFile: (uri, options) => shareAsync(uri, options),

  /** Opens the system share sheet for a text. */
  shareText: (message) => Share.share({ message }),
};
