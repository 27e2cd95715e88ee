import SpeciesDetailScreen from './SpeciesDetailScreen';
import SpeciesListScreen from './SpeciesListScreen';

export const speciesRoutes = {
  pages: { SpeciesList: SpeciesListScreen, SpeciesDetail: SpeciesDetailScreen },
  modals: {},
};
