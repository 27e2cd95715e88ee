import MapScreen from './MapScreen';
import MapSettingsScreen from './MapSettingsScreen';

export const mapRoutes = {
  pages: { MarkMap: MapScreen, MapSettings: MapSettingsScreen },
};
