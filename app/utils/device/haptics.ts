import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tick. Not every device has the motor for one. */
export function hapticTick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
