import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { useAppStore, useStores } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import ActiveCourse from './ActiveCourse';
import CourseActions from './CourseActions';

const END_MAN_OVERBOARD_DIALOG = {
  title: 'End the man overboard course?',
  message: 'Its mark stays in Saved Waypoints.',
  confirmLabel: 'End Course',
  cancelLabel: 'Keep Course',
  isDestructive: true,
};

function getDetailRoute({ locationId, catchId, ramp }) {
  if (locationId) return { name: 'MarkDetail', params: { locationId } };
  if (catchId) return { name: 'CatchDetail', params: { catchId } };
  return ramp ? { name: 'RampDetail', params: { ramp } } : null;
}

/** Leads to the target's record, or offers to save a target that has none. */
function TargetButton({ target, navigation }) {
  const { lat, lon } = target;
  const detailRoute = getDetailRoute(target);
  return detailRoute ? (
    <IconButton
      icon="information-circle-outline"
      label="Waypoint details"
      onPress={() => navigation.push(detailRoute.name, detailRoute.params)}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label="Save as waypoint"
      onPress={() => navigation.navigate('MarkForm', { coordinates: { lat, lon } })}
    />
  );
}

/** The active course: its map, its warnings and the figures to steer by. */
export default function CourseScreen({ navigation }) {
  const stores = useStores();
  const { confirm } = useFeedback();
  // Not the whole course, whose track grows with each fix.
  const hasCourse = useAppStore('course', ({ course }) => course !== null);
  const target = useAppStore('course', ({ course }) => course?.target);

  async function endCourse() {
    const { course } = stores.course.getState();
    if (course.manOverboard && !(await confirm(END_MAN_OVERBOARD_DIALOG))) return;
    if (!course.manOverboard) stores.session.setState({ hasSeenHazardNotice: true });
    navigation.popToTop();
    stores.course.getState().endCourse();
  }

  if (!hasCourse) {
    return (
      <Screen title="Course">
        <EmptyState icon="compass-outline" title="Course ended">
          <Button label="Set a New Course" onPress={navigation.popToTop} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={target?.name ?? 'Man overboard'}
      isScrollable={false}
      actions={target && <TargetButton target={target} navigation={navigation} />}
    >
      <ActiveCourse actions={<CourseActions onEnd={endCourse} />} />
    </Screen>
  );
}
