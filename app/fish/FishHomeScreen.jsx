import Button from '../../components/Button';
import CatchRow from '../../components/catches/CatchRow';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import TileGrid from '../../components/TileGrid';
import { useLogQuery } from '../../context/queries';
import SessionBanner from '../more/account/SessionBanner';
import AlmanacSummaryCard from './almanac/AlmanacSummaryCard';
import EmptyLog from './EmptyLog';

const RECENT_CATCH_COUNT = 5;

/** The Fish tab's home: Log Catch, the shortcuts and the latest catches. */
export default function FishHomeScreen({ navigation }) {
  const query = useLogQuery(['recentCatches'], ({ catches }) =>
    catches.search({ order: 'recent' }, 0, RECENT_CATCH_COUNT),
  );
  const recentCatches = query.data?.items ?? [];
  const openPage = (name, params) => () => navigation.navigate(name, params);
  const tiles = [
    { label: 'My Catches', icon: 'list-outline', onPress: openPage('MyCatches') },
    { label: 'Search', icon: 'search-outline', onPress: openPage('MyCatches', { isSearch: true }) },
    { label: 'Species', icon: 'fish-outline', onPress: openPage('SpeciesList') },
    { label: 'Almanac', icon: 'moon-outline', onPress: openPage('Almanac') },
    { label: 'Green Zones', icon: 'leaf-outline', onPress: openPage('GreenZones') },
    { label: 'Knots', icon: 'infinite-outline', onPress: openPage('Knots') },
  ];
  const summaryCard = <AlmanacSummaryCard onPress={openPage('Almanac')} />;
  const logCatchButton = (
    <Button label="Log Catch" icon="add-circle-outline" onPress={openPage('CatchForm')} />
  );

  return (
    <Screen title="Fish" isHome>
      <SessionBanner />
      {recentCatches.length > 0 && summaryCard}
      <QueryState query={query}>
        {() =>
          recentCatches.length > 0 ? logCatchButton : <EmptyLog logCatchButton={logCatchButton} />
        }
      </QueryState>
      <TileGrid tiles={tiles} />
      {query.isSuccess && recentCatches.length === 0 && summaryCard}
      {recentCatches.length > 0 && (
        <SectionHeader title="Recent" actionLabel="Insights" onAction={openPage('Insights')} />
      )}
      <RowGroup>
        {recentCatches.map((record) => (
          <CatchRow key={record.id} record={record} />
        ))}
      </RowGroup>
    </Screen>
  );
}
