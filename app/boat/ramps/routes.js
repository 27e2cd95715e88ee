export const rampRoutes = {
  pages: {
    BoatRamps: () => require('./BoatRampsScreen').default,
    RampDetail: () => require('./RampDetailScreen').default,
  },
  modals: {},
};
