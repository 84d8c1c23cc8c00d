import { Limits } from '../../../src/constants/Limits';
import { verdictOf } from '../../../src/core/analysis/verdict';
import { wrapDeg } from '../../../src/core/angles';
import { formatLine, formatTriggerLine } from '../../support/fixtures';
import { createConnectedHarness, createStreamingHarness } from '../../support/Harness';

afterEach(() => jest.restoreAllMocks());

test('timer latency does not accumulate: 60 s at 10 Hz gives 600 samples', async () => {
  const harness = await createStreamingHarness();
  harness.clock.timerLatencyMs = 11;
  const recording = harness.startRecording();
  await harness.streamLines(60_000);
  expect(recording.session.sampleCount).toBe(600);
});

test('ticks missed while the thread is blocked are skipped', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording();
  await harness.streamLines(100);
  harness.clock.advanceTimeWithoutTimers(450);
  await harness.streamLines(200);
  recording.stop();
  expect((await harness.getStoredSamples()).map((sample) => sample.t_ms)).toEqual([0, 100, 550, 600, 700]);
});

test.each([40, -40])('at %i° per line and 1 Hz, auto-stop stores the line that completes the turn', async (stepDeg) => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ rateHz: 1, autoStopTurn: true });
  await harness.streamLines(2000, (index) => formatLine(index / 100, wrapDeg(stepDeg * (index + 1))));
  expect(recording.session.endReason).toBe('turn');
  expect(await harness.getStoredValues()).toEqual([0, 0.08]);
});

test('a turn that is too fast for the rate gets a caveat', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ rateHz: 1, autoStopTurn: true });
  await harness.streamLines(2000, (index) => formatLine(0, wrapDeg(40 * index)));
  expect(verdictOf(recording.session).caveats).toContainEqual(expect.stringMatching(/too fast/));
});

test('a gap caused by a pause does not get the too-fast caveat', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ autoStopTurn: true });
  await harness.streamLines(1800, (index) => formatLine(0, index * 10));
  recording.pause();
  await harness.streamLines(900, (index) => formatLine(0, 180 + index * 10));
  recording.resume();
  await harness.streamLines(2000, (index) => formatLine(0, wrapDeg(270 + index * 10)));
  expect(verdictOf(recording.session).caveats).toEqual([expect.stringMatching(/Part of a turn/)]);
});

test('a recovered dropout in a recording without angles gets a caveat', async () => {
  const createDigimaticLine = () => 'FFFF000001030\r';
  const harness = await createConnectedHarness();
  await harness.streamLines(1000, createDigimaticLine);
  const recording = harness.startRecording();
  await harness.streamLines(1000, createDigimaticLine);
  harness.network.resetConnections();
  await harness.streamLines(2000, createDigimaticLine);
  expect(verdictOf(recording.session).caveats).toEqual(['The gauge gave no readings for 0.6 s']);
});

test('an oscillating angle does not complete a turn', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ autoStopTurn: true });
  await harness.streamLines(2000, (index) => formatLine(0, index % 2 === 0 ? 100 : 0));
  expect(recording.recorder).toMatchObject({ state: 'recording', turn: { sumDeg: 0 } });
});

test('rotation and time during a pause are not counted', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ autoStopTurn: true });
  recording.pause();
  await harness.streamLines(1300, (index) => formatLine(0, wrapDeg(index * 40)));
  recording.resume();
  await harness.streamLines(800, (index) => formatLine(0, wrapDeg(160 + index * 40)));
  expect(recording.recorder).toMatchObject({ state: 'recording', turn: { sumDeg: 320 }, elapsedMs: 800 });
});

test('a constant angle with a changing value produces the auto-stop warning', async () => {
  const harness = await createStreamingHarness();
  const recording = harness.startRecording({ autoStopTurn: true });
  await harness.streamLines(4000, (index) => formatLine(index / 1000));
  expect(harness.getWarnings(recording)).toEqual([expect.stringMatching(/auto-stop cannot fire/)]);
});

test('a source that sends only presses is not sampled in continuous mode', async () => {
  const harness = await createConnectedHarness();
  const recording = harness.startRecording({ autoStopTurn: true });
  await harness.streamLines(2000, (index) => formatTriggerLine(0.01, wrapDeg(index * 90)));
  expect(recording.hasReadings).toBe(false);
  expect(recording.needsSingleMode).toBe(true);
});

test('the session is completed and saved at Limits.samples', async () => {
  jest.replaceProperty(Limits, 'samples', 5);
  const harness = await createStreamingHarness();
  harness.startRecording();
  await harness.streamLines(2000);
  expect(await harness.listSessions()).toMatchObject([{ endReason: 'limit', sampleCount: 5 }]);
});
