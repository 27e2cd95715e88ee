export const knotRoutes = {
  pages: {
    Knots: () => require('./KnotsScreen').default,
    KnotDetail: () => require('./KnotDetailScreen').default,
  },
  modals: {},
};
