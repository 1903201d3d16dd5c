import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { HapticsService } from "./haptics-service";

const effects = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = { play: (feedback) => void effects[feedback]() };
