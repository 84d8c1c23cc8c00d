import { formatLine } from '../../support/fixtures';
import { createHarness, TEST_DEVICES } from '../../support/Harness';

let harness;

beforeEach(async () => {
  harness = await createHarness();
});

test('a late disconnect event from a failed attempt does not close the next connection', async () => {
  const statuses = [];
  harness.gauge.statusChanged.on(() => statuses.push(harness.gauge.status));
  await harness.connectPeripheral('Tilt adapter');
  await harness.clock.advanceTime(5000);
  expect(statuses).toEqual(['connecting', 'connected']);
});

test('fragments are joined when the MTU request fails', async () => {
  harness.testPeripheral.keepsDefaultMtu = true;
  await harness.connectDevice(TEST_DEVICES.ble);
  harness.sendText(formatLine(0.0125));
  expect(harness.gauge.current().value).toBe(0.0125);
});

test('without a matching profile, only the characteristic that sends valid lines is used', async () => {
  harness.rig.setReading(-1.234);
  await harness.connectPeripheral('Serial bridge');
  await harness.clock.advanceTime(3000);
  expect(harness.gauge.current().value).toBe(-1.234);
  expect(harness.gauge.feed.quality.totalBad).toBe(0);
});

test('a peripheral with no vendor characteristic is rejected and disconnected', async () => {
  expect(await harness.connectPeripheral('Headset')).toBe(false);
  expect(harness.gauge.failure.message).toMatch(/sends nothing/);
  expect(await harness.runtime.radio.isConnected(harness.gauge.device.id)).toBe(false);
});

describe.each(['bluetoothOff', 'denyBluetooth'])('with %s', (fault) => {
  beforeEach(async () => {
    harness.rig.set(fault, true);
    await harness.connectDevice(TEST_DEVICES.ble);
  });

  test('the connection fails with needsSettings', () => {
    expect(harness.gauge).toMatchObject({ status: 'failed', failure: { needsSettings: true } });
  });

  test('the next connection succeeds after the fault is cleared', async () => {
    harness.rig.set(fault, false);
    expect(await harness.connectDevice(TEST_DEVICES.ble)).toBe(true);
  });
});

test('a service discovery that never settles times out', async () => {
  harness.runtime.radio.discover = () => new Promise(() => {});
  expect(await harness.connectDevice(TEST_DEVICES.ble)).toBe(false);
});

test.each([0, 60, 130, 450, 520, 560, 900])(
  'a second connect call after %i ms leaves exactly one connection',
  async (delayMs) => {
    void harness.gauge.connect(TEST_DEVICES.ble);
    await harness.clock.advanceTime(delayMs);
    await harness.connectDevice(TEST_DEVICES.ble);
    await harness.clock.advanceTime(3000);

    harness.sendText(formatLine(1));

    expect(harness.gauge.status).toBe('connected');
    expect(harness.gauge.feed.log).toHaveLength(1);
  },
);
