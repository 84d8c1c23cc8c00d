import type { ScreenProps } from '../../types';
import { LiveRecording } from '../components/LiveRecording';
import { useJob } from '../hooks/useJob';
import { useRecordingExit } from '../hooks/useRecordingExit';
import { Recording } from '../services/workflows/Recording';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const recording = useJob((runtime) => new Recording(runtime, route.params));
  return <LiveRecording recording={recording} onStop={useRecordingExit(recording)} />;
}
