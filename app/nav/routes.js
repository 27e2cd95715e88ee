import CourseScreen from './course/CourseScreen';

export const navRoutes = {
  pages: { Course: CourseScreen },
  modals: {},
};
