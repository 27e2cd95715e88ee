import { useNavigation } from '@react-navigation/native';

import DetailRow from '../../../components/DetailRow';
import RowGroup from '../../../components/RowGroup';
import {
  formatMethodDetail,
  formatMoon,
  formatTide,
  METHOD_LABELS,
} from '../../../domain/catchText';
import { formatCoordinates } from '../../../domain/coordinates';
import { capitalizeText } from '../../../domain/text';

/** The recorded facts of a catch, one to a row. A missing position offers to add one. */
export default function CatchFacts({ record }) {
  const navigation = useNavigation();
  const methodLabel = METHOD_LABELS[record.methodType];
  const methodDetail = formatMethodDetail(record);
  const rows = [
    // A typed name can be longer than the header shows.
    { icon: 'fish-outline', label: 'Species', value: !record.speciesId && record.speciesName },
    {
      icon: 'color-wand-outline',
      label: (methodDetail && methodLabel) || 'Method',
      value: methodDetail || methodLabel,
    },
    { icon: 'hand-left-outline', label: 'Technique', value: record.technique },
    { icon: 'layers-outline', label: 'Bottom', value: capitalizeText(record.bottom ?? '') },
    { icon: 'water-outline', label: 'Tide', value: formatTide(record) },
    { icon: 'moon-outline', label: 'Moon', value: formatMoon(record) },
    {
      icon: 'location-outline',
      label: 'Position',
      value: record.lat !== null && formatCoordinates(record),
    },
  ];
  return (
    <RowGroup>
      {rows
        .filter((row) => row.value)
        .map((row) => (
          <DetailRow key={row.icon} {...row} />
        ))}
      {record.lat === null && (
        <DetailRow
          icon="location-outline"
          label="No position"
          value="Add"
          valueColor="primary"
          onPress={() => navigation.navigate('CatchForm', { catchId: record.id })}
        />
      )}
    </RowGroup>
  );
}
