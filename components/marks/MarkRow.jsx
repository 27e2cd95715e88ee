import { useNavigation } from '@react-navigation/native';

import { useUnits } from '../../context/AppContext';
import { getBearingDegrees, getDistanceKm } from '../../domain/geo';
import { bindNumbers } from '../../domain/lineBreaks';
import { formatBearing, formatKilometres, formatNauticalMiles } from '../../domain/units';
import ListRow from '../ListRow';
import { describeMark } from './describeMark';
import MarkIcon from './MarkIcon';
import { openMarkDetail } from './markRoutes';

// Nearer than this, hundredths of a nautical mile are too coarse and a bearing is GPS noise.
const MIN_BEARING_DISTANCE_KM = 0.02;

function describeRange(origin, mark) {
  const distanceKm = getDistanceKm(origin, mark);
  if (distanceKm < MIN_BEARING_DISTANCE_KM) return { value: formatKilometres(distanceKm) };
  return {
    value: formatNauticalMiles(distanceKm),
    valueCaption: `${formatBearing(getBearingDegrees(origin, mark))}T`,
  };
}

/**
 * A list row for a location or a catch. Other props go to `ListRow`.
 * @param {{ lat: number, lon: number } | null} [origin] Adds the distance and bearing from there.
 * @param {(() => void) | null} [onPress] Opens the mark's detail by default; null for no action.
 */
export default function MarkRow({ mark, origin, subtitle, onPress, ...rowProps }) {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <ListRow
      leading={<MarkIcon kind={mark.kind} />}
      title={mark.name}
      subtitle={bindNumbers(subtitle ?? describeMark(mark, units))}
      onPress={onPress === undefined ? () => openMarkDetail(navigation, mark) : onPress}
      {...(origin && describeRange(origin, mark))}
      {...rowProps}
    />
  );
}
