export const markRoutes = {
  pages: {
    MarkDetail: () => require('./MarkDetailScreen').default,
    MarksAround: () => require('./MarksAroundScreen').default,
    Moorings: () => require('./MooringsScreen').default,
  },
  modals: { MarkForm: () => require('./MarkFormScreen').default },
};
