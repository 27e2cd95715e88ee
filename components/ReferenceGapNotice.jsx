import { useState } from 'react';

import { useIsOnline, useRegionCode } from '../context/AppContext';
import { useReferenceQuery } from '../context/queries';
import { useReferenceRefresh } from '../context/useReferenceRefresh';
import { getRegionName } from '../domain/regions';
import Banner from './Banner';
import RegionSheet from './RegionSheet';

/**
 * Says why the phone may hold no downloaded records for a place, with the way to get them.
 * @param {string} type A reference type.
 * @param {string} noun What the records are, in the plural: 'zones'.
 */
export default function ReferenceGapNotice({ type, noun }) {
  const regionCode = useRegionCode();
  const isOnline = useIsOnline();
  const refresh = useReferenceRefresh();
  const copyQuery = useReferenceQuery(['copy', type], ({ reference }) => reference.getCopy(type));
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const chooseRegion = () => setIsChoosingRegion(true);

  function describeGap() {
    if (!regionCode) {
      const message = `Choose your region to download its ${noun}.`;
      return { message, actionLabel: 'Choose', onAction: chooseRegion };
    }
    if (copyQuery.data?.regionCode === regionCode) {
      const message = `This phone downloads ${noun} for ${getRegionName(regionCode)} only.`;
      return { message, actionLabel: 'Change', onAction: chooseRegion };
    }
    if (!isOnline) {
      const message = `The ${noun} aren’t on this phone yet. They download when you have signal.`;
      return { message, icon: 'cloud-offline-outline' };
    }
    if (refresh.isFetching) {
      return { message: `Downloading ${noun}…`, icon: 'cloud-download-outline' };
    }
    const message = `The ${noun} didn’t download.`;
    return { message, actionLabel: 'Retry', onAction: refresh.refetch };
  }

  if (copyQuery.isPending) return null;
  return (
    <>
      <Banner {...describeGap()} />
      {isChoosingRegion && <RegionSheet onClose={() => setIsChoosingRegion(false)} />}
    </>
  );
}
