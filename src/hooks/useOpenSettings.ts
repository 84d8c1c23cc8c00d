import { useRuntime } from '../context/RuntimeContext';
import { useTask } from './useTask';

/** The button that leads to the phone's settings for this app. */
export function useOpenSettings() {
  const { openSettings } = useRuntime();
  const { run } = useTask('Could not open Settings');
  return { label: 'Open Settings', onPress: () => run(openSettings) };
}
