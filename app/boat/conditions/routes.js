/** Both screens take the optional parameter `area`: `{ name, lat, lon }`. */
export const conditionsRoutes = {
  pages: {
    Almanac: () => require('../../fish/almanac/AlmanacScreen').default,
    Conditions: () => require('./ConditionsScreen').default,
  },
  modals: {},
};
