import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { formatSpeciesSummary } from '../../../domain/catchText';
import { normalizeText } from '../../../domain/text';

// The log groups catches by name. The id finds those logged before a maintainer renamed the species.
function findSummary(summaries, species) {
  return (
    summaries.find(({ speciesKey }) => speciesKey === normalizeText(species.commonName)) ??
    summaries.find(({ speciesId }) => speciesId === species.id)
  );
}

/** The number of catches of a species and the personal best, as a row that opens the list. */
export default function MyCatchesRow({ species }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { data: summaries } = useLogQuery(['speciesSummaries'], ({ catches }) =>
    catches.getSpeciesSummaries(),
  );
  const summary = summaries && findSummary(summaries, species);
  const emptySubtitle = summaries && 'None logged yet';
  const openCatches = () => navigation.push('MyCatches', { speciesName: summary.speciesName });
  return (
    <RowGroup>
      <ListRow
        icon="trophy-outline"
        title="My catches of this species"
        subtitle={summary ? formatSpeciesSummary(summary, units) : emptySubtitle}
        onPress={summary && openCatches}
      />
    </RowGroup>
  );
}
