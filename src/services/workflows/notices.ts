import type { Gauge } from '../adapter/Gauge';
import type { Job } from './Job';
import type { Recording } from './Recording';

/** What the user should know about the link and the storage during any job. */
export function jobWarnings(job: Job, { status, feed }: Gauge, now: number): string[] {
  const { failure } = job.saver;
  const warnings = [
    failure !== null && `Saving failed. The readings are kept in memory and will be saved again. (${failure})`,
    job.usesGauge && status === 'reconnecting' && 'Reconnecting…',
    job.usesGauge && feed.unusable,
    job.usesGauge && feed.quality.isPoor(now) && 'Over 20% of the gauge’s lines are unreadable. They are ignored.',
  ];
  return warnings.filter((warning) => typeof warning === 'string');
}

export function recordingWarnings(recording: Recording, gauge: Gauge, now: number): string[] {
  const { recorder, setup, usesGauge } = recording;
  const isContinuous = usesGauge && setup.mode === 'continuous';
  const { sendsOnlyPresses, unusable } = gauge.feed;
  const current = recording.current();
  const isStarved = isContinuous && recorder.state === 'recording' && !sendsOnlyPresses && !unusable;
  const warnings = [
    recorder.holds.has('user') && 'Paused. Nothing is recorded until you tap Play.',
    recorder.holds.has('background') && 'Paused because Runtrue went to the background. Tap Play to go on.',
    isStarved && 'refusal' in current && `Nothing is being sampled. ${current.refusal}`,
    recorder.isAutoStopStuck && 'The angle is not changing, so auto-stop cannot fire. Tap Stop after the turn.',
  ];
  return [...jobWarnings(recording, gauge, now), ...warnings.filter((warning) => typeof warning === 'string')];
}
