import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import bundledImages from '../../assets/species';
import Icon from '../Icon';
import { useReferenceImageSource } from '../useReferenceImageSource';
import { useSpecies } from './useSpecies';

/** The drawing of a species, twice as wide as it is high, or a fish icon if it has none. */
export default function SpeciesPicture({ speciesId, width, iconSize = 26, onDisplay }) {
  const source = useReferenceImageSource(useSpecies(speciesId)?.imageUrl, bundledImages);
  return (
    <View style={[styles.frame, { width }]}>
      {source ? (
        <Image
          alt=""
          source={source}
          recyclingKey={speciesId}
          contentFit="contain"
          onDisplay={onDisplay}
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
