import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import { createViewport, resolveCamera } from '../../domain/map/projection';

const SIZE = { width: 390, height: 600 };

/**
 * Records a map's props on a View with the testID 'map', and reports the viewport of each camera.
 * Each marker is a button labelled with its name.
 * @param {import('../../components/map/MapView').MapImplementationProps} props
 */
export default function FakeMapView(props) {
  const { camera, padding, markers, onMarkerPress, onViewportChange } = props;
  const reportViewport = useEffectEvent(() => {
    onViewportChange(createViewport(resolveCamera(camera, SIZE, { padding }), SIZE, false));
  });
  useEffect(() => reportViewport(), [camera]);

  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.name}
          onPress={() => onMarkerPress?.(marker)}
        />
      ))}
    </View>
  );
}
