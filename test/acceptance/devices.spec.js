import { expect, test } from '../support/browser';

test('an invalid host and port show field errors', async ({ app }) => {
  await app.submitWifiAddress('127.0.0', '70000');
  await expect(app.getByText('An IP address is four numbers')).toBeVisible();
  await expect(app.getByText('from 1 to 65535')).toBeVisible();
});

test('a refused connection shows its own message', async ({ app, adapter }) => {
  adapter.stopServer();
  await app.submitWifiAddress('127.0.0.1', adapter.port);
  await expect(app.getByText('refused the connection')).toBeVisible();
});

test('a connect timeout shows its own message', async ({ app, adapter }) => {
  await app.clickDevControl('Gauge out of range');
  await app.submitWifiAddress('127.0.0.1', adapter.port);
  await expect(app.getByText('did not answer in time')).toBeVisible();
});

test.describe('a remembered device', () => {
  test.beforeEach(async ({ app }) => {
    await app.connectBle('SY289');
    await app.tapControl('Connect Device');
    await app.tapControl('Disconnect');
    await expect(app.getByTestId('remembered-device')).toBeVisible();
  });

  test('reconnects with one tap after a reload', async ({ app, page }) => {
    await page.reload();
    await app.tapControl('Connect Device');
    await app.getByTestId('remembered-device').click();
    await expect(app.getByTestId('source')).toContainText('SY289Connected · Bluetooth · Battery 82%');
  });

  test('is removed by Forget', async ({ app }) => {
    await app.tapControl('Forget SY289');
    await app.tapDialogButton('Forget');
    await expect(app.getByTestId('remembered-device')).toHaveCount(0);
  });
});

test('the scan starts when Bluetooth is switched on', async ({ app }) => {
  await app.clickDevControl('Bluetooth off');
  await app.tapControl('Connect Device');
  await expect(app.getByText('Bluetooth is off')).toBeVisible();
  await app.clickDevControl('Bluetooth off');
  await expect(app.getByTestId('nearby-device').first()).toContainText(/Tilt adapter.*dBm/);
});

test('the scan starts when the permission is granted while the app is in the background', async ({ app }) => {
  await app.clickDevControl('Deny Bluetooth');
  await app.tapControl('Connect Device');
  await expect(app.getByText('not allowed to use Bluetooth')).toBeVisible();
  await app.clickDevControl('App in the background');
  await app.clickDevControl('Deny Bluetooth');
  await app.clickDevControl('App in the background');
  await expect(app.getByText('Likely gauges: 3')).toBeVisible();
});

test('multiplexer presses are stored after the channel and the unit are selected', async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.startRecording({ options: ['Single'] });
  adapter.sendText('01A+0000.123\r02A-000.0018\r');
  await app.tapControl('Channel 2');
  await expect(app.getStatistic('count')).toHaveText('0');
  await app.tapControl('inch');
  await expect(app.getStatistic('max')).toHaveText('-0.046');
});

test('Take Reading shows the reason when the source has no current value', async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.startRecording({ options: ['Single'] });
  adapter.sendPresses([[0.01, 0]]);
  await app.waitForSampleCount(1);
  await app.tapControl('Take Reading');
  await expect(app.getByText('only when its own button is pressed')).toBeVisible();
});

test('the monitor shares each raw line with its parse result', async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.tapControl('Connect Device');
  await app.tapControl(/Tap for the Monitor/);
  adapter.sendText('01A+0000.123\r911\r');
  await expect(app.getStatistic('bad')).toHaveText('1');
  const { bytes } = await app.downloadFile(app.getControl('Share'));
  expect(String(bytes)).toContain('01A+0000.123\tMultiplexer · 0.123 (no unit) · channel 1 · trigger');
  expect(String(bytes)).toContain('911\tBad line');
});
