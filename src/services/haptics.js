import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  // A device without a vibration motor must still be able to scan.
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
};
