import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticFeedback, HapticsService } from '../services/haptics';

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  playFeedback(feedback) {
    EFFECTS[feedback]().catch((error: unknown) => console.warn(`Haptic feedback "${feedback}" failed`, error));
  },
};
