import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ManOverboardButton from '../../../components/course/ManOverboardButton';
import { useToastClearance } from '../../../components/feedback/useToastClearance';
import { spacing } from '../../../config/theme';
import { useAppStore } from '../../../context/AppContext';
import { isCourseUnderway } from '../../../domain/course';

/** End Course, beside Man Overboard, or beside the Mayday script once someone is overboard. */
export default function CourseActions({ onEnd }) {
  const navigation = useNavigation();
  const isManOverboard = useAppStore('course', ({ course }) => Boolean(course?.manOverboard));
  const isUnderway = useAppStore('course', ({ course }) => isCourseUnderway(course));
  const [height, setHeight] = useState(0);
  useToastClearance(useBottomTabBarHeight() + spacing.md + height);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ButtonRow>
        {isManOverboard ? (
          <Button
            label="Mayday Call"
            icon="radio-outline"
            variant="danger"
            onPress={() => navigation.navigate('Mayday')}
          />
        ) : (
          <ManOverboardButton isCompact />
        )}
        <Button label="End Course" variant={isUnderway ? 'secondary' : 'primary'} onPress={onEnd} />
      </ButtonRow>
    </View>
  );
}
