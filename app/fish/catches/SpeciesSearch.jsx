import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import ListRow from '../../../components/ListRow';
import RowList from '../../../components/RowList';
import SpeciesThumbnail from '../../../components/species/SpeciesThumbnail';
import { useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { formatSpeciesSummary } from '../../../domain/catchText';
import CatchResults from './CatchResults';

/** The Species tab: the species in the log, then the catches of the one that is tapped. */
export default function SpeciesSearch({ text, speciesName, onSelectSpecies, onClearText }) {
  const units = useUnits();
  const query = useLogQuery(['speciesSummaries'], ({ catches }) => catches.getSpeciesSummaries());

  if (speciesName || text) {
    const header = speciesName && (
      <ChipRow>
        <Chip label="All species" icon="chevron-back" onPress={() => onSelectSpecies(null)} />
        <Chip label={speciesName} icon="close" isSelected onPress={() => onSelectSpecies(null)} />
      </ChipRow>
    );
    return (
      <CatchResults filter={{ text, speciesName }} header={header} onClearText={onClearText} />
    );
  }
  return (
    <RowList
      query={query}
      items={[...(query.data ?? [])].sort((a, b) => b.catchCount - a.catchCount)}
      getKey={(summary) => summary.speciesKey}
      renderRow={(summary) => (
        <ListRow
          leading={<SpeciesThumbnail speciesId={summary.speciesId} />}
          title={summary.speciesName}
          subtitle={formatSpeciesSummary(summary, units)}
          onPress={() => onSelectSpecies(summary.speciesName)}
        />
      )}
    />
  );
}
