export const navRoutes = {
  pages: {
    Course: () => require('./course/CourseScreen').default,
    GoToCoordinates: () => require('./GoToCoordinatesScreen').default,
    NearbyMarks: () => require('./NearbyMarksScreen').default,
    SavedWaypoints: () => require('./waypoints/SavedWaypointsScreen').default,
  },
  modals: {},
};
