import { usePlatform } from '../../context/AppContext';

/** Returns a function that opens the share sheet for a file from `exporter` or `backups`. */
export default function useShareFile() {
  const { share } = usePlatform();
  return ({ uri, fileName, mimeType, UTI }) =>
    share.shareFile(uri, { mimeType, UTI, dialogTitle: fileName });
}
