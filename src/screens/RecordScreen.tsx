import { useState } from 'react';
import type { ScreenProps } from '../../types';
import { LiveRecording } from '../components/LiveRecording';
import { useRuntime } from '../context/RuntimeContext';
import { useJob } from '../hooks/useJob';
import { useRecordingExit } from '../hooks/useRecordingExit';
import { Recording } from '../services/workflows/Recording';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const runtime = useRuntime();
  const [recording] = useState(() => new Recording(runtime, route.params));
  useJob(recording);
  return <LiveRecording recording={recording} onStop={useRecordingExit(recording)} />;
}
