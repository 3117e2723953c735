import * as Haptics from 'expo-haptics';

// A phone without a motor, or in low-power mode, simply stays still.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  choice: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
