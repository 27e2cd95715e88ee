import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../config/theme';
import { usePlatform, useServices } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Icon from '../Icon';
import StoredPhoto from '../StoredPhoto';
import Touchable from '../Touchable';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * Edits the form value `photos` with the camera or the library.
 * @param {() => Promise<void>} saveDraft The form's; called before the app leaves the foreground.
 * @param {(origin: { takenAt: string | null, coordinates: object | null }) => void} [onOrigin]
 *   Receives the time and position that a library photo carried.
 */
export default function PhotoField({ maxCount, saveDraft, onOrigin }) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const { system } = usePlatform();
  const { getValues } = useFormContext();
  const { value: photos, onChange } = useController({ name: 'photos' }).field;
  const picker = usePhotoPicker((photo, origin) => {
    onChange([...getValues('photos'), photo]);
    if (origin) onOrigin?.(origin);
  });

  function removePhoto(photo) {
    onChange(photos.filter(({ id }) => id !== photo.id));
    services.photos.discardUnsaved([photo]);
  }

  return (
    <View style={styles.field}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={photos.length === 1 ? styles.singlePhoto : styles.photo}>
              <StoredPhoto localUri={photo.localUri} style={styles.image} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(photo)}
                style={styles.removeTarget}
              >
                <View style={styles.removeDisc}>
                  <Icon name="close" color="onSummary" size={18} />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {photos.length < maxCount && (
        <ButtonRow>
          {!picker.isCameraDenied && (
            <Button
              label="Take Photo"
              icon="camera-outline"
              variant="secondary"
              isDisabled={picker.isImporting}
              onPress={() => saveDraft().then(picker.takePhoto)}
            />
          )}
          <Button
            label="Library"
            icon="images-outline"
            variant="secondary"
            isLoading={picker.isImporting}
            onPress={() => saveDraft().then(picker.pickPhoto)}
          />
        </ButtonRow>
      )}
      {picker.isCameraDenied && photos.length < maxCount && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message="The camera is off for Tidemark."
          actionLabel="Settings"
          onAction={() => saveDraft().then(system.openSettings)}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    singlePhoto: { width: '100%', height: 180 },
    photo: { width: '31%', height: 104 },
    image: { flex: 1, borderRadius: radius.card },
    removeTarget: { position: 'absolute', top: 0, right: 0, padding: 10 },
    removeDisc: { padding: 5, borderRadius: radius.full, backgroundColor: colors.scrim },
  });
