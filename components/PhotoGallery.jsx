import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../config/theme';
import { usePlatform } from '../context/AppContext';
import StoredPhoto from './StoredPhoto';
import Touchable from './Touchable';

/** A record's first photo at full width over thumbnails of the rest. A tap opens it full screen. */
export default function PhotoGallery({ photos }) {
  const { PhotoViewer, files } = usePlatform();
  const [openedPhoto, setOpenedPhoto] = useState(null);
  const availablePhotos = photos.filter((photo) => photo.localUri);
  const [firstPhoto, ...otherPhotos] = photos;

  const renderPhoto = (photo, style) => (
    <Touchable
      key={photo.id}
      aria-label={`View photo ${photos.indexOf(photo) + 1}`}
      disabled={!photo.localUri}
      onPress={() => setOpenedPhoto(photo.id)}
      style={style}
    >
      <StoredPhoto localUri={photo.localUri} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
  const aspectRatio = Math.min(Math.max(firstPhoto.width / firstPhoto.height, 1), 2);

  return (
    <View>
      {renderPhoto(firstPhoto, { aspectRatio })}
      {otherPhotos.length > 0 && (
        <View style={styles.thumbnails}>
          {otherPhotos.map((photo) => renderPhoto(photo, styles.thumbnail))}
        </View>
      )}
      {openedPhoto && (
        <PhotoViewer
          sources={availablePhotos.map((photo) => ({ uri: files.getUri(photo.localUri) }))}
          index={availablePhotos.findIndex((photo) => photo.id === openedPhoto)}
          onClose={() => setOpenedPhoto(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  thumbnail: {
    flex: 1,
    maxWidth: '23%',
    aspectRatio: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
