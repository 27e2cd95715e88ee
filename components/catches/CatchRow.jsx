import { useNavigation } from '@react-navigation/native';

import { formatMethodDetail } from '../../domain/catchText';
import { formatKilometres } from '../../domain/units';
import Touchable from '../Touchable';
import CatchRowContent from './CatchRowContent';

/**
 * A catch from a search, as a row that opens its detail. A search by area adds its distance.
 * @param {boolean} [isMethodShown] Adds a line that names the lure, bait or fly.
 */
export default function CatchRow({ record, isMethodShown = false }) {
  const navigation = useNavigation();
  const details = [
    isMethodShown && formatMethodDetail(record),
    record.distanceKm !== undefined && `${formatKilometres(record.distanceKm)} away`,
  ];
  return (
    <Touchable
      testID="catch-row"
      onPress={() => navigation.push('CatchDetail', { catchId: record.id })}
    >
      <CatchRowContent record={record} detail={details.filter(Boolean).join(' · ')} />
    </Touchable>
  );
}
