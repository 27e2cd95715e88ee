import { useNavigation } from '@react-navigation/native';

import { useUnits } from '../../context/AppContext';
import { formatCatchTime, formatSizes } from '../../domain/catchText';
import { formatNauticalMiles } from '../../domain/units';
import Badge from '../Badge';
import ListRow from '../ListRow';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

/** A catch from a search, as a row that opens its detail. */
export default function CatchRow({ record }) {
  const navigation = useNavigation();
  const [primarySize, secondarySize] = formatSizes(record, useUnits());
  const distance = record.distanceKm !== undefined && formatNauticalMiles(record.distanceKm);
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
      subtitle={formatCatchTime(record)}
      value={primarySize}
      valueCaption={distance || secondarySize}
      onPress={() => navigation.push('CatchDetail', { catchId: record.id })}
    />
  );
}
