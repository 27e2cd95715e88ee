import { useQuery } from '@tanstack/react-query';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { usePlatform } from '../../context/AppContext';

const BADGES = {
  granted: { label: 'Allowed', tone: 'success' },
  approximate: { label: 'Approximate', tone: 'warning' },
  undetermined: { label: 'Not allowed yet', tone: 'primary' },
  blocked: { label: 'Off', tone: 'danger' },
};

async function readPermissions({ location, camera }) {
  const locationState = await location.getPermission();
  const isApproximate = locationState === 'granted' && (await location.isApproximate());
  return {
    location: isApproximate ? 'approximate' : locationState,
    camera: await camera.getPermission(),
  };
}

/** What each permission is for, whether it is granted, and the way to change it. */
export default function PermissionsScreen() {
  const platform = usePlatform();
  const query = useQuery({
    queryKey: ['permissions'],
    queryFn: () => readPermissions(platform),
    staleTime: 0,
  });
  const requestPermission = (name) => () => platform[name].requestPermission().then(query.refetch);

  return (
    <Screen title="Permissions">
      <QueryState query={query}>
        {({ location, camera }) => (
          <>
            <RowGroup>
              <ListRow
                icon="navigate-outline"
                title="Location"
                badge={<Badge {...BADGES[location]} />}
                subtitle={
                  location === 'approximate'
                    ? 'Your phone only gives a rough position, which is no good for marks or a course. Turn on Precise Location in Settings.'
                    : 'Records where you fish, steers a course and finds what’s nearby, only while Tidemark is open. Without it you can type or pin a position.'
                }
              />
              <ListRow
                icon="camera-outline"
                title="Camera"
                badge={<Badge {...BADGES[camera]} />}
                subtitle="Photographs catches and moorings. Without it you can use your photo library."
              />
              <ListRow
                icon="images-outline"
                title="Photos"
                subtitle="No permission needed. Tidemark only sees the photos you pick."
              />
            </RowGroup>
            {location === 'undetermined' && (
              <Button label="Allow Location" onPress={requestPermission('location')} />
            )}
            {camera === 'undetermined' && (
              <Button label="Allow Camera" onPress={requestPermission('camera')} />
            )}
          </>
        )}
      </QueryState>
      <Button
        label="Open Phone Settings"
        icon="settings-outline"
        variant="secondary"
        onPress={platform.system.openSettings}
      />
      <AppText variant="secondary" color="textMuted">
        If a permission is off, your phone won’t ask again. Turn it on under Tidemark in Settings.
      </AppText>
    </Screen>
  );
}
