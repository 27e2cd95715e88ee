import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { formatSizes } from '../../../domain/catchText';
import { formatCount } from '../../../domain/text';

async function loadSummary(catches, speciesName) {
  const catchCount = await catches.count({ speciesName });
  const { items } = await catches.search({ speciesName, order: 'largest' }, 0, 1);
  return { catchCount, largestCatch: items[0] };
}

function formatSummary({ catchCount, largestCatch }, units) {
  if (!largestCatch) return 'None logged yet';
  const count = formatCount(catchCount, 'catch', 'catches');
  const sizes = formatSizes(largestCatch, units);
  return sizes.length > 0 ? `${count} · best ${sizes.join(', ')}` : count;
}

/** The number of catches of a species and the personal best, as a row that opens the list. */
export default function MyCatchesRow({ species }) {
  const navigation = useNavigation();
  const units = useUnits();
  const speciesName = species.commonName;
  const { data: summary } = useLogQuery(['speciesSummary', speciesName], ({ catches }) =>
    loadSummary(catches, speciesName),
  );
  const openCatches = () => navigation.push('MyCatches', { speciesName });
  return (
    <RowGroup>
      <ListRow
        icon="trophy-outline"
        title="My catches of this species"
        subtitle={summary && formatSummary(summary, units)}
        onPress={summary?.catchCount === 0 ? undefined : openCatches}
      />
    </RowGroup>
  );
}
