import Banner from '../../../components/Banner';
import CatchRowContent from '../../../components/catches/CatchRowContent';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { formatCount } from '../../../domain/text';

const SAMPLE_COUNT = 3;

/** The first catches of a CSV file as they would be saved, so a wrong unit or date shows. */
export default function CatchPreview({
  preview: { catches, dateOnlyCount },
  mapping,
  onChangeColumns,
}) {
  if (catches.length === 0) {
    return (
      <RowGroup>
        <ListRow icon="options-outline" title="Change columns" onPress={onChangeColumns} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader title="Look right?" actionLabel="Change columns" onAction={onChangeColumns} />
      <RowGroup>
        {catches.slice(0, SAMPLE_COUNT).map((record, index) => (
          <CatchRowContent key={index} record={record} />
        ))}
      </RowGroup>
      {dateOnlyCount > 0 && (
        <Banner
          message={`${formatCount(dateOnlyCount, 'catch has', 'catches have')} a date but no time, so the tide can’t be filled in.`}
        />
      )}
      {!mapping.includes('released') && !mapping.includes('kept') && (
        <Banner message="No column says which fish were released, so these will count as kept." />
      )}
    </>
  );
}
