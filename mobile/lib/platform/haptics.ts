import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSuccessHaptic(): void {
  if (Platform.OS !== 'web') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playSelectionHaptic(): void {
  if (Platform.OS !== 'web') void Haptics.selectionAsync();
}
