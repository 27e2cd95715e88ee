import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import UrgentNotices from '../../../components/species/UrgentNotices';
import { useSpecies } from '../../../components/species/useSpecies';
import WarningNotice from '../../../components/species/WarningNotice';
import { useReferenceRecords } from '../../../context/queries';
import IdentificationCard from './IdentificationCard';
import LookAlikes from './LookAlikes';
import MyCatchesRow from './MyCatchesRow';
import RuleLinks from './RuleLinks';

/** One species: how to recognise it, its warnings and rules, and the user's catches of it. */
export default function SpeciesDetailScreen({ navigation, route }) {
  const query = useReferenceRecords('species');
  const species = useSpecies(route.params.speciesId);

  if (!species) {
    return (
      <Screen title="Species">
        <QueryState query={query}>
          {() => (
            <EmptyState icon="fish-outline" title="This species is no longer in the guide">
              <Button label="Show All Species" onPress={() => navigation.replace('SpeciesList')} />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  const otherWarnings = species.warnings.filter((warning) => warning.kind !== 'venomous');
  const logCatch = () =>
    navigation.navigate('CatchForm', { speciesId: species.id, speciesName: species.commonName });

  return (
    <Screen
      title={species.commonName}
      footer={<Button label="Log Catch" icon="add-circle-outline" onPress={logCatch} />}
    >
      <UrgentNotices speciesId={species.id} />
      <IdentificationCard species={species} />
      {otherWarnings.map((warning, index) => (
        <WarningNotice key={index} warning={warning} />
      ))}
      <RuleLinks species={species} />
      <MyCatchesRow species={species} />
      <LookAlikes lookAlikes={species.lookAlikes} />
    </Screen>
  );
}
