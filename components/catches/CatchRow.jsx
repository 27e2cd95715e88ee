import { useNavigation } from '@react-navigation/native';

import { useUnits } from '../../context/AppContext';
import { formatCatchTime, formatMethodDetail, formatSizes } from '../../domain/catchText';
import { formatKilometres } from '../../domain/units';
import Badge from '../Badge';
import ListRow from '../ListRow';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

/**
 * A catch from a search, as a row that opens its detail.
 * @param {boolean} [isMethodShown] Adds a line that names the lure, bait or fly.
 */
export default function CatchRow({ record, isMethodShown = false }) {
  const navigation = useNavigation();
  const [primarySize, secondarySize] = formatSizes(record, useUnits());
  const distance = record.distanceKm !== undefined && formatKilometres(record.distanceKm);
  const subtitleLines = [formatCatchTime(record), isMethodShown && formatMethodDetail(record)];
  return (
    <ListRow
      testID="catch-row"
      leading={<SpeciesThumbnail speciesId={record.speciesId} photoUri={record.photoUri} />}
      title={record.count > 1 ? `${record.speciesName} × ${record.count}` : record.speciesName}
      badge={
        record.isPersonalBest ? (
          <Badge label="PB" tone="warning" accessibilityLabel="Personal best" />
        ) : null
      }
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={primarySize}
      valueCaption={distance || secondarySize}
      onPress={() => navigation.push('CatchDetail', { catchId: record.id })}
    />
  );
}
