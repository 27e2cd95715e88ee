import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import bundledImages from '../../assets/species';
import { useIsOnline } from '../../context/AppContext';
import Icon from '../Icon';
import { useReferenceImageSource } from '../useReferenceImageSource';
import { useSpecies } from './useSpecies';

/** The drawing of a species, twice as wide as it is high, or a fish icon if none can load. */
export default function SpeciesPicture({ speciesId, width, iconSize = 26, onDisplay }) {
  const source = useReferenceImageSource(useSpecies(speciesId)?.imageUrl, bundledImages);
  const [failedUri, setFailedUri] = useState(null);
  const isOnline = useIsOnline();
  // An uploaded picture that is not cached loads again when the signal returns.
  const isUnavailable = !isOnline && source?.uri === failedUri;
  return (
    <View style={[styles.frame, { width }]}>
      {source && !isUnavailable ? (
        <Image
          alt=""
          source={source}
          recyclingKey={speciesId}
          contentFit="contain"
          onDisplay={onDisplay}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="fish-outline" size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
});
