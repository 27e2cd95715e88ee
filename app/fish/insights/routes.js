import InsightCatchesScreen from './InsightCatchesScreen';
import InsightsScreen from './InsightsScreen';

export const insightRoutes = {
  pages: { Insights: InsightsScreen, InsightCatches: InsightCatchesScreen },
};
