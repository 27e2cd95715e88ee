export const moreRoutes = {
  pages: {
    Credits: () => require('./CreditsScreen').default,
    OfflineData: () => require('./OfflineDataScreen').default,
    Permissions: () => require('./PermissionsScreen').default,
  },
  modals: {},
};
