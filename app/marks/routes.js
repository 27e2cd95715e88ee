import MarkDetailScreen from './MarkDetailScreen';
import MarkFormScreen from './MarkFormScreen';
import MarksAroundScreen from './MarksAroundScreen';
import MooringsScreen from './MooringsScreen';

export const markRoutes = {
  pages: {
    MarkDetail: MarkDetailScreen,
    MarksAround: MarksAroundScreen,
    Moorings: MooringsScreen,
  },
  modals: { MarkForm: MarkFormScreen },
};
