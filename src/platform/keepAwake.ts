import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'mixSheet';

export function keepScreenAwake(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  return () => {
    // Rejects on Android when the activity has already been destroyed.
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
  };
}
