import { useEffect } from 'react';
import { useDialogs, type Question } from '../context/DialogsContext';
import type { Job } from '../services/workflows/Job';
import type { Recording } from '../services/workflows/Recording';
import { useLeaveGuard } from './useLeaveGuard';
import { removePreviousRoute, useNavigator } from './useNavigator';
import { useWatchData } from './useWatch';

export const DISCARD_EMPTY: Question = {
  title: 'Discard this session?',
  message: 'It has no samples, so there is nothing to save.',
  yes: 'Discard',
  no: 'Keep Measuring',
  isDestructive: true,
};

export const LEAVE_UNSAVED: Question = {
  title: 'Not saved yet',
  message: 'Runtrue keeps trying for as long as it stays open. Free some storage, and do not close the app.',
  yes: 'Leave',
  no: 'Stay',
};

const STOP_FIRST: Question = {
  title: 'Stop recording?',
  message: 'Leaving ends this session and saves what has been recorded.',
  yes: 'Stop and Save',
  no: 'Keep Measuring',
};

/** An empty row that cannot be removed now loses nothing, and is offered for discarding again. */
export const discardEmpty = (job: Job) => job.discard().catch(() => {});

/** Every way out of Record. Returns what the Stop button does. */
export function useRecordingExit(recording: Recording) {
  const navigation = useNavigator();
  const { confirm, withdraw, notify } = useDialogs();
  const { isStarted, isComplete, isSaved } = useWatchData(recording.changed, () => ({
    isStarted: recording.recorder.state !== 'ready',
    isComplete: recording.recorder.state === 'complete',
    isSaved: recording.recorder.state === 'complete' && recording.hasReadings && recording.saver.isSaved,
  }));

  const liftGuard = useLeaveGuard(isStarted, async () => {
    if (isComplete) return confirm(LEAVE_UNSAVED);
    if (!recording.hasReadings || (await confirm(STOP_FIRST))) await stopRecording();
    return false;
  });

  async function stopRecording() {
    if (recording.intake.waitingPresses > 0)
      return notify('Answer the question at the top first, so that no reading is lost.');
    if (recording.hasReadings || (await confirm(DISCARD_EMPTY))) recording.stop();
  }

  useEffect(() => {
    if (!isSaved) return;
    withdraw();
    liftGuard();
    removePreviousRoute(navigation);
    navigation.replace('SessionReview', { sessionId: recording.session.id });
  }, [isSaved, recording, navigation, liftGuard, withdraw]);

  useEffect(() => {
    if (!isComplete || recording.hasReadings) return;
    void (async () => {
      const message = 'The link to the gauge was lost before any sample was taken.';
      if (recording.recorder.endReason === 'dropout') await confirm({ ...DISCARD_EMPTY, message, no: null });
      await discardEmpty(recording);
      liftGuard();
      navigation.popToTop();
    })();
  }, [isComplete, recording, navigation, liftGuard, confirm]);

  return stopRecording;
}
