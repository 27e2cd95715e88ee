import { isCourseUnderway } from '../../domain/course';

const COURSE_ROUTE = { name: 'Nav', state: { routes: [{ name: 'NavHome' }, { name: 'Course' }] } };

function getLaunchTabRoute({ account, course, settings }) {
  // Changing account remounts the navigator, and the user was in More.
  if (account.getState().hasSwitchedLog) return { name: 'More' };
  if (isCourseUnderway(course.getState().course)) return COURSE_ROUTE;
  return { name: settings.getState().launchTabName };
}

/** Returns the initial navigation state: the active course, or else the preferred tab. */
export function getLaunchState(stores) {
  return { routes: [{ name: 'Tabs', state: { routes: [getLaunchTabRoute(stores)] } }] };
}
