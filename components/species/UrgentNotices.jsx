import { useRegionCode } from '../../context/AppContext';
import { getNoTakeRules } from '../../domain/species';
import NoTakeNotice from './NoTakeNotice';
import { useSpecies } from './useSpecies';
import WarningNotice from './WarningNotice';

/** What cannot wait while the fish is in hand: whether it must go back, and whether it stings. */
export default function UrgentNotices({ speciesId, speciesName }) {
  const species = useSpecies(speciesId, speciesName);
  const regionCode = useRegionCode();
  if (!species) return null;
  return (
    <>
      {getNoTakeRules(species, regionCode).map((rule, index) => (
        <NoTakeNotice key={index} rule={rule} />
      ))}
      {species.warnings
        .filter((warning) => warning.kind === 'venomous')
        .map((warning, index) => (
          <WarningNotice key={index} warning={warning} />
        ))}
    </>
  );
}
