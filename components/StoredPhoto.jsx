import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../context/AppContext';
import { useStyles } from '../context/ThemeContext';
import Icon from './Icon';

/** A photo from the documents directory, or a placeholder while its file is on another phone. */
export default function StoredPhoto({ localUri, style, ...imageProps }) {
  const styles = useStyles(createStyles);
  const { files } = usePlatform();
  if (!localUri) {
    return (
      <View accessible aria-label="Photo not on this phone yet" style={[styles.frame, style]}>
        <Icon name="cloud-download-outline" color="textMuted" size={28} />
      </View>
    );
  }
  return (
    <Image
      testID="stored-photo"
      alt=""
      source={{ uri: files.getUri(localUri) }}
      recyclingKey={localUri}
      cachePolicy="memory"
      style={[styles.frame, style]}
      {...imageProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.chip },
  });
