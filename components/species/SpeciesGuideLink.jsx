import { useNavigation } from '@react-navigation/native';

import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SpeciesBadge from './SpeciesBadge';
import SpeciesThumbnail from './SpeciesThumbnail';
import { useSpecies } from './useSpecies';

/** A card that opens a catch's species in the guide. It is absent if the guide lacks the species. */
export default function SpeciesGuideLink({ speciesId, speciesName }) {
  const navigation = useNavigation();
  const species = useSpecies(speciesId, speciesName);
  if (!species) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<SpeciesThumbnail speciesId={species.id} />}
        title="Species guide"
        badge={<SpeciesBadge species={species} />}
        subtitle="ID notes and rules"
        onPress={() => navigation.push('SpeciesDetail', { speciesId: species.id })}
      />
    </RowGroup>
  );
}
