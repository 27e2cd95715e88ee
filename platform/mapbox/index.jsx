import { useEffect, useState } from 'react';

import MapboxMap from './MapboxMap';
import { createOfflineAreas } from './offlineAreas';
import { createSdkInitializer } from './sdk';

/** Returns the platform's `maps` adapter: the Mapbox map and its saved areas. */
export function createMapboxMaps(accessToken) {
  const initializeSdk = createSdkInitializer(accessToken);

  function MapView(props) {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initializeSdk().then(() => setIsInitialized(true));
    }, []);
    return isInitialized && props.size && <MapboxMap {...props} />;
  }

  return { MapView, offlineAreas: createOfflineAreas(initializeSdk) };
}
