import CatchDetailScreen from './catches/CatchDetailScreen';
import CatchFormScreen from './catches/CatchFormScreen';
import MyCatchesScreen from './catches/MyCatchesScreen';

export const fishRoutes = {
  pages: { CatchDetail: CatchDetailScreen, MyCatches: MyCatchesScreen },
  modals: { CatchForm: CatchFormScreen },
};
