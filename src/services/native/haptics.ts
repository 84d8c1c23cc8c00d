import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// Some tablets have no vibrator.
export const hapticTick = () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
