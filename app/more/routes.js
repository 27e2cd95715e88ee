export const moreRoutes = {
  pages: {},
  modals: {},
};
