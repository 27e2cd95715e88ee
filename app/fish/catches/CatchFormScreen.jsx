import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import { useSpecies } from '../../../components/species/useSpecies';
import { usePlatform, useRegionCode, useUnits } from '../../../context/AppContext';
import { useLogQuery } from '../../../context/queries';
import { createEditValues, createNewValues, getMethodPreset } from '../../../domain/catchForm';
import { mustRelease } from '../../../domain/species';
import CatchForm from './CatchForm';

async function loadStartingPoint({ catches }, catchId) {
  if (catchId) return catches.get(catchId);
  const { items } = await catches.search({ order: 'recent' }, 0, 1);
  return items.length > 0 ? getMethodPreset(items[0]) : {};
}

/**
 * Logs a catch, or edits the one with `catchId`. A new catch starts with the last catch's lure, bait
 * or fly, and then with any fields in the route's parameters, such as a species. A no-take species
 * starts as released.
 */
export default function CatchFormScreen({ route }) {
  const { catchId, draft, ...preset } = route.params ?? {};
  const { createId } = usePlatform();
  const units = useUnits();
  const regionCode = useRegionCode();
  const species = useSpecies(preset.speciesId);
  const released = Boolean(species) && mustRelease(species, regionCode);
  const title = catchId ? 'Edit Catch' : 'Log Catch';
  // Read once: a sync while the form is open must not replace it.
  const query = useLogQuery(
    ['catchForm', route.key],
    (services) => loadStartingPoint(services, catchId),
    {
      staleTime: 'static',
    },
  );

  if (!query.data && !draft) {
    return (
      <Screen title={title}>
        <QueryState query={query} missingTitle="This catch was deleted" />
      </Screen>
    );
  }
  const createValues = () =>
    catchId
      ? createEditValues(query.data, units)
      : createNewValues(createId(), units, { ...query.data, ...preset, released });
  return <CatchForm title={title} createValues={createValues} />;
}
