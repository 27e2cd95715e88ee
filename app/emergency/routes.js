import EmergencyScreen from './EmergencyScreen';
import MaydayScreen from './MaydayScreen';

export const emergencyRoutes = {
  pages: {},
  modals: { Emergency: EmergencyScreen, Mayday: MaydayScreen },
};
