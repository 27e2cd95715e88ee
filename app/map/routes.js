export const mapRoutes = {
  pages: {
    MarkMap: () => require('./MapScreen').default,
    MapSettings: () => require('./MapSettingsScreen').default,
  },
};
