import CreditsScreen from './CreditsScreen';
import OfflineDataScreen from './OfflineDataScreen';
import PermissionsScreen from './PermissionsScreen';

export const moreRoutes = {
  pages: { Credits: CreditsScreen, OfflineData: OfflineDataScreen, Permissions: PermissionsScreen },
  modals: {},
};
