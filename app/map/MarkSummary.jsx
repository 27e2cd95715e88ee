import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import NavigateHereButton from '../../components/course/NavigateHereButton';
import { describeMark } from '../../components/marks/describeMark';
import MarkRow from '../../components/marks/MarkRow';
import { openMarkDetail, toCourseTarget } from '../../components/marks/markRoutes';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { useLogQuery } from '../../context/queries';
import { useLivePosition } from '../../context/usePosition';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';
import { formatCatchCount } from '../../domain/text';

const MAX_SAME_SPOT_ROW_COUNT = 3;

function SelectedMarkRow({ mark }) {
  const units = useUnits();
  const { position } = useLivePosition({ shouldPrompt: false });
  const { data: catchCount } = useLogQuery(['catchCountNear', mark.lat, mark.lon], ({ marks }) =>
    marks.countNear(mark, AROUND_MARK_RADIUS_KM, { kinds: ['catch'] }),
  );
  const hasCatchCount = mark.kind !== 'catch' && catchCount > 0;
  const catchText = hasCatchCount ? ` · ${formatCatchCount(catchCount)} nearby` : '';
  return (
    <MarkRow
      mark={mark}
      origin={position}
      subtitle={describeMark(mark, units) + catchText}
      onPress={null}
    />
  );
}

/** The content of the Map tab's sheet: the selected mark, and the others at the same spot. */
export default function MarkSummary({ mark, sameSpotMarks, onSelect }) {
  const navigation = useNavigation();
  const { id, name, lat, lon } = mark;

  return (
    <>
      <View style={styles.rows}>
        <SelectedMarkRow mark={mark} />
      </View>
      <ButtonRow>
        <NavigateHereButton target={toCourseTarget(mark)} />
        <Button
          label="Details"
          variant="secondary"
          onPress={() => openMarkDetail(navigation, mark)}
        />
      </ButtonRow>
      {sameSpotMarks.length > 0 && (
        <View style={styles.sameSpot}>
          <SectionHeader
            title={`${sameSpotMarks.length} more at this spot`}
            actionLabel="See all"
            onAction={() => navigation.push('MarksAround', { center: { id, name, lat, lon } })}
          />
          <View style={styles.rows}>
            {sameSpotMarks.slice(0, MAX_SAME_SPOT_ROW_COUNT).map((otherMark) => (
              <MarkRow key={otherMark.id} mark={otherMark} onPress={() => onSelect(otherMark)} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sameSpot: { gap: spacing.sm },
  // A row has its own padding, which the sheet's would double.
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
