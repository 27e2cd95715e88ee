import { useServices, useUnits } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useReferenceQuery } from '../../context/queries';
import { formatDistanceAway } from '../../domain/describeTide';
import AppText from '../AppText';
import ExpandableRow from '../fields/ExpandableRow';
import OptionSheet from '../OptionSheet';
import RowGroup from '../RowGroup';

const MAX_OPTION_COUNT = 30;

/** Picks the tide station to use around `coordinates`. `station` is the one in use. */
export default function TideStationSheet({ coordinates: { lat, lon }, station, onClose }) {
  const { tides } = useServices();
  const { showError } = useFeedback();
  const units = useUnits();
  const { data: stations = [] } = useReferenceQuery(['tides', 'stations', lat, lon], () =>
    tides.listStations({ lat, lon }),
  );
  const options = [
    { value: null, label: 'Nearest station', description: 'Follows you as you move' },
    ...stations.slice(0, MAX_OPTION_COUNT).map(({ id, name, distanceKm }) => ({
      value: id,
      label: name,
      description: formatDistanceAway(distanceKm, units),
    })),
  ];

  return (
    <OptionSheet
      title="Tide Station"
      options={options}
      value={station.isChosen ? station.id : null}
      onSelect={(stationId) =>
        tides
          .chooseStation({ lat, lon }, stationId)
          .catch((error) => showError('The station wasn’t changed', error))
      }
      onClose={onClose}
    >
      <AppText variant="secondary" color="textMuted">
        The nearest station may be across a headland or up a river. The one you pick is used around
        here, for the tide of your catches too.
      </AppText>
      <RowGroup>
        <ExpandableRow icon="ribbon-outline" label="Source and licence">
          <AppText variant="caption" color="textMuted" selectable>
            {station.attribution}
          </AppText>
        </ExpandableRow>
      </RowGroup>
    </OptionSheet>
  );
}
