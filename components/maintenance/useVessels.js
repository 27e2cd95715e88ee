import { useAppStore, useStores } from '../../context/AppContext';
import { useLogQuery } from '../../context/queries';

/**
 * Returns `{ query, vessels, vessel, selectVessel(vesselId) }`. `vessel` is the one last picked on
 * this phone, else the oldest, else null.
 */
export default function useVessels() {
  const { settings } = useStores();
  const selectedId = useAppStore('settings', ({ vesselId }) => vesselId);
  const query = useLogQuery(['vessels'], ({ maintenance }) => maintenance.getVessels());
  const vessels = query.data ?? [];
  return {
    query,
    vessels,
    vessel: vessels.find(({ id }) => id === selectedId) ?? vessels[0] ?? null,
    selectVessel: (vesselId) => settings.setState({ vesselId }),
  };
}
