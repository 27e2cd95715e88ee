import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/fields/Field';
import TextField from '../../components/fields/TextField';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import { useAppStore, useIsOnline, usePlatform } from '../../context/AppContext';
import { formatCoordinates } from '../../domain/coordinates';
import { bindNumbers } from '../../domain/lineBreaks';
import { formatAreaSize, isAreaTooLarge, MAX_AREA_SIDE_NM } from '../../domain/map/offlineAreas';
import { NAME_MAX_LENGTH } from '../../domain/recordFields';
import { collapseWhitespace } from '../../domain/text';
import useAreaDownload from './useAreaDownload';

const CONTENT_LABELS = { map: 'Map only', satellite: 'Map and satellite' };

function SaveAreaForm({ viewport: { bounds, center }, onSave, onClose }) {
  const isOnline = useIsOnline();
  const [name, setName] = useState('');
  const [content, setContent] = useState('map');
  const defaultName = formatCoordinates(center);

  if (isAreaTooLarge(bounds)) {
    const message = `This view is ${formatAreaSize(bounds)}. Zoom in until it is no more than ${MAX_AREA_SIDE_NM} nm each way.`;
    return (
      <>
        <Banner tone="warning" message={bindNumbers(message)} />
        <Button label="Back to Map" variant="secondary" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted">
        Keeps the detailed map of the {bindNumbers(formatAreaSize(bounds))} on screen, for when you
        have no signal.
      </AppText>
      <TextField
        label="Area name"
        placeholder={defaultName}
        maxLength={NAME_MAX_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Field label="Include" hint="Satellite pictures take much more space. Wi-Fi is best.">
        <SegmentedControl
          role="radio"
          options={CONTENT_LABELS}
          value={content}
          onChange={setContent}
        />
      </Field>
      {!isOnline && <Banner tone="warning" message="You’re offline. Connect to save this area." />}
      <Button
        label="Save Area"
        icon="cloud-download-outline"
        isDisabled={!isOnline}
        onPress={() =>
          onSave({
            name: collapseWhitespace(name) || defaultName,
            includesSatellite: content === 'satellite',
            bounds,
          })
        }
      />
    </>
  );
}

/** The header button that saves the Mapbox tiles of `viewport`. The grid map needs none. */
export default function SaveAreaButton({ viewport }) {
  const navigation = useNavigation();
  const { maps, createId } = usePlatform();
  const prefersGridMap = useAppStore('settings', (settings) => settings.prefersGridMap);
  const downloadArea = useAreaDownload();
  const [isOpen, setIsOpen] = useState(false);
  if (!maps.offlineAreas || prefersGridMap || !viewport) return null;

  function handleSave(area) {
    setIsOpen(false);
    downloadArea({ ...area, id: createId(), createdAt: new Date().toISOString() });
    navigation.push('MapSettings');
  }

  return (
    <>
      <IconButton
        icon="cloud-download-outline"
        label="Save this area for offline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Save for Offline" onClose={() => setIsOpen(false)}>
          <SaveAreaForm viewport={viewport} onSave={handleSave} onClose={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
