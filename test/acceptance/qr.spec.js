import { resolve } from 'node:path';
import { chromiumPath } from '../../dev/server/chromium';
import { expect, test } from '../support/browser';
import { writeQrVideo } from '../support/qrVideo';

const videoPath = resolve(`test-results/qr-${process.pid}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  },
});

test('8. QR fill', async ({ app }) => {
  writeQrVideo(videoPath, 'PUMP-07');
  await app.tapControl('New Session');
  await app.fillForm({ fields: { 'Session name': 'Drive end' } });
  await app.tapControl('Scan QR');
  await expect(app.getControl('Machine ID', 'textbox')).toHaveValue('PUMP-07');
  await expect(app.getControl('Session name', 'textbox')).toHaveValue('Drive end');
});

test('the scanner offers manual entry when the camera permission is denied', async ({ app }) => {
  await app.clickDevControl('Deny camera');
  await app.tapControl('New Session');
  await app.tapControl('Scan QR');
  await expect(app.getByText('cannot use the camera')).toBeVisible();
  await app.tapControl('Type the ID Instead');
  await app.expectHeading('Session Setup');
});
