import { useRegionCode } from '../../context/AppContext';
import { formatNoTakeLabel, getNoTakeRules, isVenomous } from '../../domain/species';
import Badge from '../Badge';

/** Flags a species that is no-take in the user's region, or else venomous. */
export default function SpeciesBadge({ species }) {
  const [rule] = getNoTakeRules(species, useRegionCode());
  if (rule) return <Badge label={formatNoTakeLabel(rule)} tone="danger" />;
  return isVenomous(species) ? <Badge label="Venomous" tone="warning" /> : null;
}
