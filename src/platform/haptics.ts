import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playTickHaptic(): void {
  // On Android, impactAsync needs the VIBRATE permission and Clock_Tick needs none.
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : impactAsync(ImpactFeedbackStyle.Light);
  playback.catch(console.warn);
}
