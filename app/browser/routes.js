export const browserRoutes = {
  pages: {},
  modals: { WebPage: () => require('./WebPageScreen').default },
};
