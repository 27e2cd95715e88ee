import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ManOverboardButton from '../../../components/course/ManOverboardButton';

/** End Course, beside Man Overboard, or beside the Mayday script once someone is overboard. */
export default function CourseActions({ course, onEnd }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {course.manOverboard ? (
        <Button
          label="Mayday Call"
          icon="radio-outline"
          variant="danger"
          onPress={() => navigation.navigate('Mayday')}
        />
      ) : (
        <ManOverboardButton isCompact />
      )}
      <Button
        label="End Course"
        variant={course.arrivedAt === null ? 'secondary' : 'primary'}
        onPress={onEnd}
      />
    </ButtonRow>
  );
}
