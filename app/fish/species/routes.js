export const speciesRoutes = {
  pages: {
    SpeciesList: () => require('./SpeciesListScreen').default,
    SpeciesDetail: () => require('./SpeciesDetailScreen').default,
  },
  modals: {},
};
