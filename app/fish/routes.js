export const fishRoutes = {
  pages: {
    CatchDetail: () => require('./catches/CatchDetailScreen').default,
    MyCatches: () => require('./catches/MyCatchesScreen').default,
  },
  modals: { CatchForm: () => require('./catches/CatchFormScreen').default },
};
