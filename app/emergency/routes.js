export const emergencyRoutes = {
  pages: {},
  modals: {
    Emergency: () => require('./EmergencyScreen').default,
    Mayday: () => require('./MaydayScreen').default,
  },
};
