import { useState } from 'react';

import Button from '../../../components/Button';
import useVessels from '../../../components/maintenance/useVessels';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import NoVesselState from './NoVesselState';
import VesselMaintenance from './VesselMaintenance';

/** The picked vessel's totals and logs, or the way to add the first vessel. */
export default function MaintenanceScreen({ navigation }) {
  const { query, vessel } = useVessels();
  const [tab, setTab] = useState('fuel');
  if (vessel) {
    return <VesselMaintenance key={vessel.id} vessel={vessel} tab={tab} onTabChange={setTab} />;
  }
  return (
    <Screen title="Maintenance">
      <QueryState query={query}>
        {() => (
          <NoVesselState message="Add your boat to log its fuel, trips and servicing, and see what it burns and costs.">
            <Button
              label="Premix Calculator"
              icon="flask-outline"
              variant="secondary"
              onPress={() => navigation.push('Premix')}
            />
          </NoVesselState>
        )}
      </QueryState>
    </Screen>
  );
}
