import CourseScreen from './course/CourseScreen';
import GoToCoordinatesScreen from './GoToCoordinatesScreen';
import NearbyMarksScreen from './NearbyMarksScreen';
import SavedWaypointsScreen from './waypoints/SavedWaypointsScreen';

export const navRoutes = {
  pages: {
    Course: CourseScreen,
    GoToCoordinates: GoToCoordinatesScreen,
    NearbyMarks: NearbyMarksScreen,
    SavedWaypoints: SavedWaypointsScreen,
  },
  modals: {},
};
