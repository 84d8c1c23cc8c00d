import { formatLine } from '../../support/fixtures';
import { createHarness } from '../../support/Harness';

let harness;

beforeEach(async () => {
  harness = await createHarness();
});

test.each([
  ['failed to connect after 4000ms: isConnected failed: ECONNREFUSED (Connection refused)', /refused.*port 9000/],
  ['failed to connect to /adapter.test (port 9000) after 4000ms', /did not answer in time/],
  ['Attempt to connect to host timed out', /did not answer in time/],
  ['Unable to resolve host "adapter.test"', /No device is called/],
  ['No route to host', /local network/],
  [null, /did not answer in time/],
])('the socket error %j maps to the message %s', async (socketError, expectedMessage) => {
  harness.network.getConnectResult = () => socketError;
  expect(await harness.connectDevice()).toBe(false);
  expect(harness.gauge.failure.message).toMatch(expectedMessage);
});

test('the link retries without overWifiOnly when the Wi-Fi interface is unreachable', async () => {
  harness.network.getConnectResult = ({ overWifiOnly }) => (overWifiOnly ? 'Interface wifi unreachable' : 'open');
  expect(await harness.connectDevice()).toBe(true);
});

test('the socket of a non-streaming source is reopened on return to the foreground', async () => {
  await harness.connectDevice();
  harness.foregroundSignal.emit(false);
  harness.network.dropConnectionsWithoutEvent();
  harness.foregroundSignal.emit(true);
  await harness.clock.advanceTime(1000);

  harness.sendText(formatLine(1));

  expect(harness.gauge.current().value).toBe(1);
});

test('a socket that opens after the timeout is closed and ignored', async () => {
  harness.network.getConnectResult = () => null;
  await harness.connectDevice();
  const [socket] = harness.network.sockets;

  socket.emitOpen();
  socket.listener.onText(formatLine(1));

  expect(socket.isOpen).toBe(false);
  expect(harness.gauge).toMatchObject({ status: 'failed', feed: { log: [] } });
});
