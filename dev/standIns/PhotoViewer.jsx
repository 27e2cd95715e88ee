import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';

/** Stands in for the zoomable photo viewer. */
export default function PhotoViewer({ sources, index = 0, backgroundColor = 'black', onClose }) {
  return (
    <Modal onRequestClose={onClose}>
      <View testID="photo-viewer" style={[styles.fill, { backgroundColor }]}>
        <Image alt="" source={sources[index]} contentFit="contain" style={styles.fill} />
        <IconButton
          icon="close"
          label="Close photo"
          color="white"
          onPress={onClose}
          style={styles.close}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  close: { position: 'absolute', top: 52, right: 16, borderRadius: 24, backgroundColor: '#0008' },
});
