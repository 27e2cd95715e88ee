import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useLogQuery } from '../../../context/queries';
import { getMethodPreset } from '../../../domain/catchForm';
import { formatMethodDetail } from '../../../domain/catchText';
import { normalizeText } from '../../../domain/text';

const MAX_CHIP_COUNT = 5;

const getMethodKey = (record) => normalizeText(formatMethodDetail(record));

async function loadRecentMethods({ catches }, methodType) {
  const { items } = await catches.search({ order: 'recent', methodType });
  const keys = items.map(getMethodKey);
  return items
    .filter((_, index) => keys[index] !== '' && keys.indexOf(keys[index]) === index)
    .slice(0, MAX_CHIP_COUNT)
    .map(getMethodPreset);
}

/**
 * A chip for each lure, bait or fly of the latest catches on `method.methodType`.
 * @param {ReturnType<typeof getMethodPreset>} method The form's current values.
 */
export default function RecentMethodChips({ method, editValue }) {
  const { methodType } = method;
  const { data: recentMethods = [] } = useLogQuery(['recentMethods', methodType], (services) =>
    loadRecentMethods(services, methodType),
  );
  if (recentMethods.length === 0) return null;

  function selectMethod(recentMethod) {
    for (const [name, value] of Object.entries(recentMethod)) editValue(name, value);
  }

  return (
    <ChipRow isWrapped>
      {recentMethods.map((recentMethod) => (
        <Chip
          key={getMethodKey(recentMethod)}
          label={formatMethodDetail(recentMethod)}
          isSelected={getMethodKey(recentMethod) === getMethodKey(method)}
          onPress={() => selectMethod(recentMethod)}
        />
      ))}
    </ChipRow>
  );
}
