import { useReferenceRecords } from '../../context/queries';

/** Returns the reference record of `speciesId`, or undefined while it loads or if there is none. */
export function useSpecies(speciesId) {
  const { data: speciesList } = useReferenceRecords('species');
  return speciesList?.find((species) => species.id === speciesId);
}
