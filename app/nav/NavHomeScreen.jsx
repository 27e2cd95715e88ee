import Button from '../../components/Button';
import ManOverboardButton from '../../components/course/ManOverboardButton';
import NearestMarks from '../../components/marks/NearestMarks';
import useQuickMark from '../../components/marks/useQuickMark';
import Screen from '../../components/Screen';
import TileGrid from '../../components/TileGrid';
import { useIsTextLarge } from '../../context/useFontScale';
import { LOCATION_KINDS } from '../../domain/marks';
import NavSummary from './NavSummary';

/** The Nav tab's home: the position or the active course, and the ways to start one. */
export default function NavHomeScreen({ navigation }) {
  const { markPosition, isMarking } = useQuickMark();
  const isTextLarge = useIsTextLarge();
  const openPage = (name) => () => navigation.navigate(name);
  const tiles = [
    { label: 'Go To Coordinates', icon: 'keypad-outline', onPress: openPage('GoToCoordinates') },
    { label: 'Saved Waypoints', icon: 'flag-outline', onPress: openPage('SavedWaypoints') },
    { label: 'Nearby Marks', icon: 'locate-outline', onPress: openPage('NearbyMarks') },
    { label: 'Emergency', icon: 'call-outline', tone: 'danger', onPress: openPage('Emergency') },
  ];

  return (
    <Screen title="Nav" isHome footer={<ManOverboardButton />}>
      <NavSummary onOpenCourse={openPage('Course')} />
      <Button
        label="Mark This Spot"
        icon="flag-outline"
        isLoading={isMarking}
        onPress={markPosition}
      />
      <TileGrid tiles={tiles} columnCount={isTextLarge ? 1 : 2} />
      <NearestMarks
        kinds={LOCATION_KINDS}
        pluralNoun="waypoints"
        emptyMessage="Mark this spot, or add one on the map."
        onShowAll={openPage('SavedWaypoints')}
      />
    </Screen>
  );
}
