import { formatLine } from '../../support/fixtures';
import { createStreamingHarness, TEST_DEVICES } from '../../support/Harness';

let harness;
let recording;

function setDeviceReachable(isReachable) {
  harness.rig.set('outOfRange', !isReachable);
  harness.network.getConnectResult = () => (isReachable ? 'open' : 'Connection refused');
  if (!isReachable) harness.network.resetConnections();
}

function suspendApp(durationMs) {
  harness.foregroundSignal.emit(false);
  harness.clock.advanceTimeWithoutTimers(durationMs);
  harness.foregroundSignal.emit(true);
}

describe.each(['wifi', 'ble'])('a dropout over %s', (transport) => {
  beforeEach(async () => {
    harness = await createStreamingHarness(TEST_DEVICES[transport]);
    recording = harness.startRecording();
    await harness.streamLines(1000);
    setDeviceReachable(false);
  });

  test('pauses the recording', async () => {
    await harness.streamLines(4000);
    expect(recording.session).toMatchObject({ state: 'paused', sampleCount: 11, durationMs: 1000 });
  });

  test('resumes without sampling a value from before the dropout', async () => {
    await harness.streamLines(4000);
    setDeviceReachable(true);
    await harness.streamLines(3000, () => formatLine(0.02));
    const valuesAfterDropout = (await harness.getStoredValues()).slice(11);
    expect(new Set(valuesAfterDropout)).toEqual(new Set([0.02]));
  });

  test('completes the session after 10 s even if the link reopens without data', async () => {
    setDeviceReachable(true);
    await harness.clock.advanceTime(9990);
    expect(recording.session.state).toBe('paused');
    await harness.clock.advanceTime(20);
    expect(await harness.listSessions()).toMatchObject([{ endReason: 'dropout', sampleCount: 11 }]);
  });

  test('does not cancel a user pause on reconnect', async () => {
    recording.pause();
    setDeviceReachable(true);
    await harness.streamLines(4000);
    expect(harness.gauge.status).toBe('connected');
    expect(recording.session.state).toBe('paused');
  });

  test('counts only foreground time towards the timeout', async () => {
    await harness.clock.advanceTime(6000);
    suspendApp(600_000);
    await harness.clock.advanceTime(3900);
    expect(recording.session.state).toBe('paused');
    await harness.clock.advanceTime(200);
    expect(recording.session.state).toBe('complete');
  });
});

describe('during a continuous recording', () => {
  beforeEach(async () => {
    harness = await createStreamingHarness();
    recording = harness.startRecording({ autoStopTurn: true });
  });

  test('a connection lost without an event is detected after 2 s without data', async () => {
    harness.network.dropConnectionsWithoutEvent();
    await harness.streamLines(2200);
    expect(harness.gauge.status).toBe('reconnecting');
    expect(recording.session.sampleCount).toBeLessThanOrEqual(20);
  });

  test('a connection lost without an event is reopened', async () => {
    harness.network.dropConnectionsWithoutEvent();
    await harness.streamLines(3200, () => formatLine(0.02));
    expect(recording.session).toMatchObject({ state: 'recording', max: 0.02 });
  });

  test('entering the background commits the buffered samples', async () => {
    await harness.streamLines(200);
    harness.foregroundSignal.emit(false);
    expect(await harness.getStoredSamples()).toHaveLength(3);
  });

  test('the recording stays paused, with a warning, after returning to the foreground', async () => {
    await harness.streamLines(200);
    suspendApp(60_000);
    await harness.streamLines(1000);
    expect(recording.session).toMatchObject({ state: 'paused', sampleCount: 3 });
    expect(harness.getWarnings(recording)).toEqual([expect.stringMatching(/background/)]);
  });

  test('a write failure produces a warning', async () => {
    harness.sqlite.getFault = () => 'before';
    await harness.streamLines(1000);
    expect(harness.getWarnings(recording)).toEqual([expect.stringMatching(/Saving failed.*disk is full/)]);
  });

  test('samples from failed writes are written when the database recovers', async () => {
    harness.sqlite.getFault = () => 'before';
    await harness.streamLines(3000);
    recording.stop();
    await harness.clock.advanceTime(100);
    expect(recording.saver.isSaved).toBe(false);

    harness.sqlite.getFault = () => null;
    await harness.clock.advanceTime(1000);

    expect(recording.saver).toMatchObject({ isSaved: true, failure: null });
    expect(await harness.getStoredSamples()).toHaveLength(31);
  });

  test('the first end reason is kept when several follow each other', async () => {
    await harness.streamLines(500, (index) => formatLine(0, (index * 90) % 360));
    recording.stop();
    harness.gauge.disconnect();
    harness.detachRecording();
    await harness.clock.advanceTime(1000);
    expect(await harness.listSessions()).toMatchObject([{ endReason: 'turn' }]);
  });

  test('a restart completes the session as interrupted', async () => {
    await harness.streamLines(2300);
    const restarted = await harness.restartApp();
    const [session] = await restarted.listSessions();
    expect(session).toMatchObject({ state: 'complete', endReason: 'interrupted' });
    expect(session.sampleCount).toBeGreaterThanOrEqual(14);
  });
});

test('a restart lists a session without samples in recovery.empty', async () => {
  harness = await createStreamingHarness();
  harness.startRecording({ name: 'Empty', mode: 'single' });
  await harness.clock.advanceTime(0);
  const restarted = await harness.restartApp();
  expect(restarted.runtime.recovery).toMatchObject({ empty: [{ name: 'Empty' }], completed: [] });
});
