import { useRegionCode } from '../../context/AppContext';
import { describeMoon, getMoonCycle } from '../../domain/moon';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import MoonDisc from './MoonDisc';

const NORTHERN_REGION_CODES = ['GB', 'US'];

/** The moon's phase at `now`, which is all that can be known with no position. */
export default function MoonOnlyCard({ now }) {
  const lat = NORTHERN_REGION_CODES.includes(useRegionCode()) ? 1 : -1;
  const moon = getMoonCycle(now);
  return (
    <RowGroup>
      <ListRow
        leading={<MoonDisc moon={moon} lat={lat} size={40} />}
        title="Moon today"
        subtitle={describeMoon(moon)}
      />
    </RowGroup>
  );
}
