import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import NoTakeNotice from '../../../components/species/NoTakeNotice';
import { useSpecies } from '../../../components/species/useSpecies';
import WarningNotice from '../../../components/species/WarningNotice';
import { useRegionCode } from '../../../context/AppContext';
import { useReferenceRecords } from '../../../context/queries';
import { getNoTakeRules } from '../../../domain/species';
import IdentificationCard from './IdentificationCard';
import LookAlikes from './LookAlikes';
import MyCatchesRow from './MyCatchesRow';
import RuleLinks from './RuleLinks';

/** One species: how to recognise it, its warnings and rules, and the user's catches of it. */
export default function SpeciesDetailScreen({ navigation, route }) {
  const query = useReferenceRecords('species');
  const species = useSpecies(route.params.speciesId);
  const regionCode = useRegionCode();

  if (!species) {
    return (
      <Screen title="Species">
        <QueryState query={query}>
          {() => (
            <EmptyState icon="fish-outline" title="This species is no longer in the guide">
              <Button label="See all species" onPress={() => navigation.replace('SpeciesList')} />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  const logCatch = () =>
    navigation.navigate('CatchForm', { speciesId: species.id, speciesName: species.commonName });

  return (
    <Screen
      title={species.commonName}
      footer={<Button label="Log Catch" icon="add-circle-outline" onPress={logCatch} />}
    >
      {getNoTakeRules(species, regionCode).map((rule, index) => (
        <NoTakeNotice key={index} rule={rule} />
      ))}
      <IdentificationCard species={species} />
      {species.warnings.map((warning, index) => (
        <WarningNotice key={index} warning={warning} />
      ))}
      <RuleLinks species={species} />
      <MyCatchesRow species={species} />
      <LookAlikes lookAlikes={species.lookAlikes} />
    </Screen>
  );
}
