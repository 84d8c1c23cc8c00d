import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holders = 0;

export function keepAwake() {
  const tag = `measuring-${holders++}`;
  // A screen that dims is no reason to stop measuring.
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
