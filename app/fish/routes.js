export const fishRoutes = {
  pages: {},
  modals: {},
};
