import { View } from 'react-native';

import AppText from '../../../components/AppText';
import CatchRow from '../../../components/catches/CatchRow';
import EmptyState from '../../../components/EmptyState';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { usePagedLogQuery } from '../../../context/queries';

/** The catches behind one bar, ranking or pattern of Insights. */
export default function InsightCatchesScreen({ route }) {
  const { title, scope, filter } = route.params;
  const query = usePagedLogQuery(['insightCatches', filter], ({ insights }, offset) =>
    insights.searchCatches(filter, offset),
  );
  return (
    <Screen title="Catches" isScrollable={false}>
      <RowList
        query={query}
        header={
          <View>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {scope}
            </AppText>
          </View>
        }
        renderRow={(record) => <CatchRow record={record} />}
        emptyState={<EmptyState icon="search-outline" title="No catches match." />}
      />
    </Screen>
  );
}
