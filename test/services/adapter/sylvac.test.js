import { sylvacGauge } from '../../../dev/standIns/simulatedGauges';
import { shortUuid } from '../../../src/services/adapter/radio';
import { createHarness } from '../../support/Harness';

const DEGREE_UNIT_CODE = 0x2763;

/** Returns a harness whose gauge has sent no notification for 30 s, because its value is constant. */
async function createSylvacHarness(exponent, unitCode) {
  const harness = await createHarness();
  harness.peripherals.unshift(sylvacGauge(harness.clock, harness.rig, exponent, unitCode));
  harness.rig.setReading(-20.5804);
  await harness.connectPeripheral('SY289');
  await harness.clock.advanceTime(30_000);
  return harness;
}

test.each([-7, -9])('with exponent %i, an unchanged value can be sampled after 30 s', async (exponent) => {
  const harness = await createSylvacHarness(exponent);
  harness.startRecording({ mode: 'single' }).takeReading();
  expect(await harness.getStoredValues()).toEqual([-20.5804]);
});

test('the button stores the displayed value', async () => {
  const harness = await createSylvacHarness();
  harness.startRecording({ mode: 'single' });
  harness.rig.pressed.emit();
  expect(await harness.getStoredSamples()).toMatchObject([{ value: -20.58, trigger: 'device' }]);
});

test('the battery level is read on connect', async () => {
  const { gauge } = await createSylvacHarness();
  expect(gauge.feed.batteryPercent).toBe(82);
});

test('no sample is stored in max mode', async () => {
  const harness = await createSylvacHarness();
  const recording = harness.startRecording({ mode: 'single' });
  harness.rig.set('maxMode', true);
  harness.rig.pressed.emit();
  expect(recording.takeReading().refusal).toMatch(/max mode/);
  expect(await harness.getStoredSamples()).toEqual([]);
});

test('time in max mode is counted in missedMs', async () => {
  const harness = await createSylvacHarness();
  const recording = harness.startRecording();
  harness.rig.set('maxMode', true);
  await harness.clock.advanceTime(3000);
  expect(recording.session.missedMs).toBeGreaterThanOrEqual(2900);
});

test('a battery read that never settles does not close the connection', async () => {
  const harness = await createHarness();
  const { radio } = harness.runtime;
  const readCharacteristic = radio.read;
  radio.read = (characteristic) =>
    characteristic.uuid === shortUuid('2a19') ? new Promise(() => {}) : readCharacteristic(characteristic);
  await harness.connectPeripheral('SY289');
  const disconnectSpy = jest.spyOn(radio, 'disconnect');
  await harness.clock.advanceTime(20_000);
  expect(disconnectSpy).not.toHaveBeenCalled();
});

test('a gauge whose unit is not metre is rejected', async () => {
  const { gauge } = await createSylvacHarness(-7, DEGREE_UNIT_CODE);
  expect(gauge.current().refusal).toMatch(/not a length/);
});
