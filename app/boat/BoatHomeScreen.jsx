import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ListRow from '../../components/ListRow';
import NearestMarks from '../../components/marks/NearestMarks';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import TileGrid from '../../components/TileGrid';
import ConditionsSummaryCard from './conditions/ConditionsSummaryCard';
import DueSoonSection from './maintenance/DueSoonSection';

/** The Boat tab's home: saving marks, the shortcuts, what is due and the nearest moorings. */
export default function BoatHomeScreen({ navigation }) {
  const openPage = (name, params) => () => navigation.navigate(name, params);
  const tiles = [
    { label: 'Moorings', icon: 'boat-outline', onPress: openPage('Moorings') },
    { label: 'Conditions', icon: 'partly-sunny-outline', onPress: openPage('Conditions') },
    { label: 'Boat Ramps', icon: 'trail-sign-outline', onPress: openPage('BoatRamps') },
    { label: 'Maintenance', icon: 'construct-outline', onPress: openPage('Maintenance') },
    { label: 'Premix', icon: 'flask-outline', onPress: openPage('Premix') },
    { label: 'Emergency', icon: 'call-outline', tone: 'danger', onPress: openPage('Emergency') },
  ];

  return (
    <Screen title="Boat" isHome>
      <ConditionsSummaryCard onPress={openPage('Conditions')} />
      <ButtonRow>
        <Button
          label="Save Mooring"
          icon="boat-outline"
          onPress={openPage('MarkForm', { kind: 'mooring' })}
        />
        <Button
          label="Save Obstacle"
          icon="warning-outline"
          onPress={openPage('MarkForm', { kind: 'snag' })}
        />
      </ButtonRow>
      <TileGrid tiles={tiles} />
      <DueSoonSection onShowAll={openPage('DueDates')} />
      <NearestMarks
        kinds={['mooring']}
        pluralNoun="moorings"
        emptyMessage="Tap Save Mooring while you are tied up or at anchor."
        onShowAll={openPage('Moorings')}
      />
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title="Saved Waypoints"
          subtitle="Obstacles, snags and other marks"
          onPress={openPage('SavedWaypoints')}
        />
        <ListRow
          aria-label="Knots"
          icon="infinite-outline"
          title="Knots"
          subtitle="Hitches and loops for the boat"
          onPress={openPage('Knots', { category: 'boating' })}
        />
      </RowGroup>
    </Screen>
  );
}
