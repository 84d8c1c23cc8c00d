import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useWatch } from './useWatch';

export function useDeviceScan(isWanted: boolean) {
  const { scan, onForeground } = useRuntime();
  useFocusEffect(useCallback(() => scan.watch(), [scan]));
  useEffect(() => scan.setWanted(isWanted), [scan, isWanted]);
  useEffect(() => onForeground((isForeground) => isForeground && scan.recheckAccess()), [scan, onForeground]);
  return {
    radioState: useWatch(scan.changed, () => scan.state),
    nearby: useWatch(scan.changed, () => scan.devices),
    scanError: useWatch(scan.changed, () => scan.error),
  };
}
