import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  // A phone with no vibrator rejects, which is no reason to report a failure.
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(() => {}),
};
