import { DEMO_DEVICE } from '../../../src/services/adapter/link';
import { formatLine, formatTriggerLine } from '../../support/fixtures';
import { createConnectedHarness, createHarness } from '../../support/Harness';

describe('with a connected gauge', () => {
  const DATUM = { zeroMm: 5.1, markDeg: 350, reversed: true };
  let harness;
  let recording;

  beforeEach(async () => {
    harness = await createConnectedHarness();
    recording = harness.startRecording({ mode: 'single' });
  });

  test('each line is converted by its own unit', async () => {
    harness.sendText(formatLine(25.4, 0, 1, 'MM') + formatLine(1, 0, 1, 'IN'));
    expect(await harness.getStoredValues()).toEqual([25.4, 25.4]);
  });

  test('each stored press triggers haptic feedback', () => {
    harness.sendText(formatTriggerLine(1) + formatLine(2) + formatTriggerLine(3));
    expect(harness.hapticCount).toBe(2);
  });

  test('a press is ignored while paused', async () => {
    recording.pause();
    harness.sendText(formatTriggerLine(1));
    recording.resume();
    expect(await harness.getStoredSamples()).toEqual([]);
  });

  test('takeReading rejects an expired value', async () => {
    harness.sendText(formatLine(1));
    await harness.clock.advanceTime(2001);
    expect(recording.takeReading().refusal).toMatch(/silent/);
    expect(recording.hasReadings).toBe(false);
  });

  test('a non-streaming source stays connected without data', async () => {
    harness.sendText(formatLine(1));
    await harness.clock.advanceTime(60_000);
    expect(harness.gauge.status).toBe('connected');
  });

  test('the datum is applied to stored samples', async () => {
    recording.setDatum(DATUM);
    harness.sendText(formatTriggerLine(5.13, 20));
    expect(await harness.getStoredSamples()).toMatchObject([{ value: -0.03, angle_deg: 30 }]);
  });

  test('the datum is immutable after the first sample', () => {
    recording.setDatum(DATUM);
    harness.sendText(formatTriggerLine(5.13, 20));
    recording.setDatum({ zeroMm: 0 });
    expect(recording.session.datum).toEqual(DATUM);
  });

  test('a press without a unit is buffered until the unit is confirmed', async () => {
    harness.sendText('01A+0000.200\r');
    expect(await harness.getStoredValues()).toEqual([]);
    recording.confirmUnit('in');
    expect(await harness.getStoredValues()).toEqual([5.08]);
  });

  test('a buffered press is stored when the unit is confirmed during a pause', async () => {
    harness.sendText('01A+0000.200\r');
    recording.pause();
    recording.confirmUnit('mm');
    expect(await harness.getStoredValues()).toEqual([0.2]);
  });

  test('a buffered press is stored when the unit is confirmed after the link is lost', async () => {
    harness.sendText('01A+0000.200\r');
    harness.gauge.disconnect();
    recording.confirmUnit('mm');
    expect(await harness.getStoredValues()).toEqual([0.2]);
    expect(recording.session.endReason).toBe('dropout');
  });

  test('a press from an earlier session is not available for Zero', () => {
    harness.sendText(formatTriggerLine(25.03));
    recording.stop();
    expect(harness.startRecording({ mode: 'single' }).rawPoint).toBeNull();
  });

  test('a change of channel resets the zero', async () => {
    harness.sendText('01A+0005.000\r02A+0000.010\r');
    recording.setDatum({ zeroMm: 5 });
    recording.chooseChannel('2');
    recording.confirmUnit('mm');
    expect(await harness.getStoredValues()).toEqual([0.01]);
  });

  test('selecting a channel that appeared later replaces the samples of the first channel', async () => {
    harness.sendText('DT10001+0000005.000M\rDT10002+0000000.010M\r');
    expect(await harness.getStoredValues()).toEqual([5]);
    recording.chooseChannel('02');
    expect(await harness.getStoredValues()).toEqual([0.01]);
  });

  test('a confirmed unit does not carry over to the next session', () => {
    harness.sendText('01A+0000.200\r');
    recording.confirmUnit('in');
    recording.stop();
    expect(harness.startRecording({ mode: 'single' }).intake.needsUnit).toBe(true);
  });

  test('only presses from the selected channel are stored', async () => {
    harness.sendText('01A+0000.100\r02A+0000.200\r');
    recording.chooseChannel('2');
    recording.confirmUnit('mm');
    harness.sendText('01A+0000.300\r02A+0000.400\r');
    expect(await harness.getStoredValues()).toEqual([0.2, 0.4]);
  });
});

test('undo removes a sample and its step while the write is pending', async () => {
  const harness = await createHarness();
  const recording = harness.startRecording({ mode: 'single', steps: 4 });
  await harness.clock.advanceTime(0);

  recording.typeReading(9);
  recording.undo();
  recording.typeReading(0.1);
  recording.typeReading(0.2);

  expect(await harness.getStoredSamples()).toMatchObject([
    { index: 0, value: 0.1, angle_deg: 0, trigger: 'typed' },
    { index: 1, value: 0.2, angle_deg: 90, trigger: 'typed' },
  ]);
  expect((await harness.runtime.sessions.get(recording.session.id)).max).toBe(0.2);
});

test('the demo adapter triggers at the maximum and the minimum of its sinusoid', async () => {
  const harness = await createConnectedHarness(DEMO_DEVICE);
  const recording = harness.startRecording({ mode: 'single' });
  await harness.clock.advanceTime(10_100);
  expect(recording.session.sampleCount).toBe(2);
  expect(Math.abs(recording.session.tir - 0.05)).toBeLessThan(0.0015);
});
