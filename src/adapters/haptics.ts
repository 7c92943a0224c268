import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
  signalError(): void;
}

export const expoHaptics: Haptics = {
  signalSelection: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
};
