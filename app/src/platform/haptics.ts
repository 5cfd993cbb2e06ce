import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate is no reason to fail what was being done.
const ignore = () => {};

export const haptics = {
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warning: (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
  selection: (): void => void selectionAsync().catch(ignore),
};
