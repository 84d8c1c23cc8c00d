import { useDialogs } from '../../context/DialogsContext';
import { useWatchData } from '../../hooks/useWatch';
import type { Recording } from '../../services/workflows/Recording';
import { RoundButton } from '../RoundButton';
import { TakeReadingButton } from '../TakeReadingButton';

export function Controls({ recording, onStop }: { recording: Recording; onStop(): void }) {
  const { notify } = useDialogs();
  const { recorder, setup } = recording;
  const { state, awaitsUser, hasReadings } = useWatchData(recording.changed, () => ({
    state: recorder.state,
    awaitsUser: recorder.holds.has('user') || recorder.holds.has('background'),
    hasReadings: recording.hasReadings,
  }));

  function start() {
    const refused = recording.start();
    if (refused) notify(refused.refusal);
  }

  if (state === 'ready') return <RoundButton isMain label="Start" icon="play" onPress={start} />;
  const isOver = state === 'complete';
  const isSingle = setup.mode === 'single';
  return (
    <>
      {isSingle && (
        <RoundButton label="Undo" icon="undo" disabled={isOver || !hasReadings} onPress={() => recording.undo()} />
      )}
      {isSingle && setup.source !== 'typed' && <TakeReadingButton job={recording} />}
      <RoundButton
        label={awaitsUser ? 'Play' : 'Pause'}
        icon={awaitsUser ? 'play' : 'pause'}
        isMain={awaitsUser}
        disabled={isOver}
        onPress={() => (awaitsUser ? recording.resume() : recording.pause())}
      />
      <RoundButton label="Stop" icon="stop" isMain={!isSingle && !awaitsUser} disabled={isOver} onPress={onStop} />
    </>
  );
}
