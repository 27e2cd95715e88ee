import { DEFAULT_POSITION } from '../../dev/simulator';
import { createMark } from './createMark';
import { launchApp, openTab, runAndSettle, tap } from './launchApp';

/** Gives the simulated phone a new fix: the default one with `changes`. */
export function reportFix({ simulator }, changes) {
  return runAndSettle(() => simulator.setState({ position: { ...DEFAULT_POSITION, ...changes } }));
}

/** Launches the app with the locations `marks` saved, and opens the Nav tab. */
export async function launchNavTab(marks = [], platform = undefined) {
  const application = await launchApp(platform);
  for (const mark of marks) await runAndSettle(() => application.services.locations.save(mark));
  await openTab('Nav');
  return application;
}

/** Launches the app and starts a course to Eastern ledge, one nautical mile to the east. */
export async function launchCourse(otherMarks = [], platform = undefined) {
  const application = await launchNavTab(
    [createMark({ distanceKm: 1.852 }), ...otherMarks],
    platform,
  );
  await tap('Saved Waypoints');
  await tap('Navigate to Eastern ledge');
  return application;
}
