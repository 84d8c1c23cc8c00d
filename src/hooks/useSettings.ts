import { useRuntime } from '../context/RuntimeContext';
import { useWatch } from './useWatch';

export function useSettings() {
  const { settings } = useRuntime();
  return useWatch(settings.changed, () => settings.current);
}
