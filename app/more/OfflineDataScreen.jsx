import { useState } from 'react';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import RegionSheet from '../../components/RegionSheet';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useIsOnline, useRegionCode } from '../../context/AppContext';
import { useReferenceQuery } from '../../context/queries';
import { useNow } from '../../context/useNow';
import { useReferenceRefresh } from '../../context/useReferenceRefresh';
import { getRegionName } from '../../domain/regions';
import { capitalizeText, formatNumber } from '../../domain/text';
import { formatAge } from '../../domain/time';
import { REFERENCE_TYPES } from '../../services/reference/referenceTypes';

// Coastline tiles and park outlines are not things that an angler would count.
const UNCOUNTED_TYPES = ['coastline', 'zone-coverage'];
const ICONS = {
  'emergency-contacts': 'call-outline',
  species: 'fish-outline',
  knots: 'infinite-outline',
  'tide-stations': 'water-outline',
  coastline: 'map-outline',
  zones: 'leaf-outline',
  'zone-coverage': 'scan-outline',
  ramps: 'trail-sign-outline',
};

async function readCopy(reference, type, regionCode) {
  const copy = await reference.getCopy(type);
  const isBundled = Boolean(REFERENCE_TYPES[type].loadBundled) && copy?.regionCode !== regionCode;
  if (!isBundled) return { type, ...copy };
  return { type, isBundled, recordCount: (await reference.getAll(type, regionCode)).length };
}

function describeCopy(copy, regionCode, now) {
  if (copy.isBundled) return 'Came with the app';
  if (!copy.checkedAt) return 'Not downloaded yet';
  const age = `checked ${formatAge(now - Date.parse(copy.checkedAt)).toLowerCase()}`;
  if (copy.regionCode !== regionCode) return `For ${getRegionName(copy.regionCode)}, ${age}`;
  return copy.recordCount === 0 ? `None for this region, ${age}` : capitalizeText(age);
}

function CopyRow({ copy, regionCode, now }) {
  const { type, isBundled, recordCount } = copy;
  const isAvailable = isBundled || (Boolean(copy.checkedAt) && copy.regionCode === regionCode);
  const hasCount = recordCount > 0 && !UNCOUNTED_TYPES.includes(type);
  return (
    <ListRow
      icon={ICONS[type]}
      tone={isAvailable ? 'primary' : 'warning'}
      title={REFERENCE_TYPES[type].label}
      badge={hasCount && <Badge label={formatNumber(recordCount)} />}
      subtitle={describeCopy(copy, regionCode, now)}
      trailing={
        isAvailable && recordCount > 0 && <Icon name="checkmark-circle" color="success" size={20} />
      }
    />
  );
}

function findProblem({ regionCode, isOnline, refresh }) {
  if (!regionCode) return 'Choose your region to download its data.';
  if (!isOnline) return 'You’re offline. This will update by itself when you have signal.';
  const hasFailed = refresh.data === false && !refresh.isFetching;
  return hasFailed ? 'The last update didn’t finish. What’s listed here still works.' : null;
}

/** The reference data that is on the phone, and how old it is. */
export default function OfflineDataScreen() {
  const regionCode = useRegionCode();
  const isOnline = useIsOnline();
  const refresh = useReferenceRefresh();
  const now = Math.max(useNow(), refresh.dataUpdatedAt);
  const query = useReferenceQuery(
    ['copies', regionCode, refresh.dataUpdatedAt],
    ({ reference }) =>
      Promise.all(
        Object.keys(REFERENCE_TYPES).map((type) => readCopy(reference, type, regionCode)),
      ),
    { placeholderData: (previousData) => previousData },
  );
  const problem = findProblem({ regionCode, isOnline, refresh });
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);

  return (
    <Screen title="Offline Data">
      <AppText variant="secondary" color="textMuted">
        Your log works with no signal, and so do the ticked guides and maps
        {regionCode && ` for ${getRegionName(regionCode)}`}.
      </AppText>
      {problem && (
        <Banner
          tone="warning"
          message={problem}
          actionLabel="Choose"
          onAction={regionCode ? undefined : () => setIsRegionSheetOpen(true)}
        />
      )}
      <QueryState query={query}>
        {(copies) => (
          <RowGroup>
            {copies.map((copy) => (
              <CopyRow key={copy.type} copy={copy} regionCode={regionCode} now={now} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <Button
        label="Update Now"
        icon="refresh-outline"
        variant="secondary"
        isLoading={refresh.isFetching}
        isDisabled={!isOnline || !regionCode}
        onPress={refresh.refetch}
      />
      {isRegionSheetOpen && <RegionSheet onClose={() => setIsRegionSheetOpen(false)} />}
    </Screen>
  );
}
