import { AppState, Linking } from 'react-native';

export function onForeground(listener: (isForeground: boolean) => void) {
  // iOS is `inactive` under a prompt or the control centre, and timers still run then.
  const subscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && listener(state === 'active'),
  );
  return () => subscription.remove();
}

export const openSettings = () => Linking.openSettings();
