import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import KnotStepCard from '../../../components/knots/KnotStepCard';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import { spacing } from '../../../config/theme';
import { useReferenceRecords } from '../../../context/queries';
import { useKeepAwake } from '../../../context/useKeepAwake';
import { getKnotLabels } from '../../../domain/knots';

function KnotGuide({ knot }) {
  useKeepAwake(useIsFocused());
  return (
    <>
      <View style={styles.labels}>
        {getKnotLabels(knot).map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
      {knot.purpose ? <AppText>{knot.purpose}</AppText> : null}
      <AppText variant="secondary" color="textMuted">
        Orange is the part you move, and the arrow shows where it goes next.
      </AppText>
      {knot.steps.map((step, index) => (
        <KnotStepCard
          key={index}
          step={step}
          stepNumber={index + 1}
          stepCount={knot.steps.length}
        />
      ))}
    </>
  );
}

/** What a knot is for and how to tie it. Keeps the screen awake while focused. Params: `knotId`. */
export default function KnotDetailScreen({ navigation, route }) {
  const query = useReferenceRecords('knots');
  const knot = query.data?.find(({ id }) => id === route.params.knotId);

  return (
    <Screen title={knot?.name ?? 'Knot'}>
      <QueryState query={query}>
        {() =>
          knot ? (
            <KnotGuide knot={knot} />
          ) : (
            <EmptyState icon="infinite-outline" title="This knot is no longer in the guide">
              <Button label="Back to Knots" onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
