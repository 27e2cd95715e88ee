import BoatRampsScreen from './BoatRampsScreen';
import RampDetailScreen from './RampDetailScreen';

export const rampRoutes = {
  pages: { BoatRamps: BoatRampsScreen, RampDetail: RampDetailScreen },
  modals: {},
};
