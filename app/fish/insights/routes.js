export const insightRoutes = {
  pages: {
    Insights: () => require('./InsightsScreen').default,
    InsightCatches: () => require('./InsightCatchesScreen').default,
  },
};
