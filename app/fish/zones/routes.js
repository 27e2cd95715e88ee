export const zoneRoutes = {
  pages: { GreenZones: () => require('./GreenZonesScreen').default },
  modals: {},
};
