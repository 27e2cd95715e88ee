import { useReferenceRecords } from '../../context/queries';
import { findSpeciesByName } from '../../domain/species';

/**
 * Returns the reference record of `speciesId`, or of a typed `speciesName` if there is no id.
 * The result is undefined while the records load and if none matches.
 */
export function useSpecies(speciesId, speciesName) {
  const { data: speciesList = [] } = useReferenceRecords('species');
  if (speciesId) return speciesList.find((species) => species.id === speciesId);
  return speciesName ? findSpeciesByName(speciesList, speciesName) : undefined;
}
