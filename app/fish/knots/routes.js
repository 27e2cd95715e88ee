import KnotDetailScreen from './KnotDetailScreen';
import KnotsScreen from './KnotsScreen';

export const knotRoutes = {
  pages: { Knots: KnotsScreen, KnotDetail: KnotDetailScreen },
  modals: {},
};
