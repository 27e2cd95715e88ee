import Button from '../Button';
import useStartCourse from './useStartCourse';

/**
 * Starts a course to `target`. Other props go to `Button`.
 * @param {import('../../domain/course').Target} target
 */
export default function NavigateHereButton({ target, ...buttonProps }) {
  const startCourse = useStartCourse();
  return (
    <Button
      label="Navigate Here"
      icon="navigate-outline"
      onPress={() => startCourse(target)}
      {...buttonProps}
    />
  );
}
