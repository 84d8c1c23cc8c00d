import { expect } from '@playwright/test';

const CRANK_FIELDS = {
  'Number of cranks': '6',
  'V plus': '0.05',
  'V minus': '0.05',
  'H plus': '0.03',
  'H minus': '0.03',
};

/** Navigates through every screen, and calls `onScreen(name)` when each is displayed. */
export async function visitScreens(app, onScreen) {
  const { page } = app;
  async function openScreen(buttonName, heading = buttonName, role = 'button') {
    await app.tapControl(buttonName, role);
    await app.expectHeading(heading);
    await onScreen(heading);
  }

  await app.expectHeading('Runtrue');
  await onScreen('Home');
  await openScreen('Settings');
  await openScreen('About Runtrue', 'About');

  await page.reload();
  await app.connectBle('Tilt adapter');
  await app.tapControl('Connect Device');
  await expect(app.getByTestId('nearby-device').first()).toBeVisible();
  await onScreen('Connect Device');
  await app.tapControl('Wi-Fi', 'tab');
  await openScreen('Connect', 'Connect Device');
  await openScreen(/Tap for the Monitor/, 'Monitor');

  await page.reload();
  await openScreen('Run Demo', 'Session Setup');
  await app.clickDevControl('Deny camera');
  await openScreen('Scan QR', 'QR Scanner');
  await app.goBack();
  await app.fillForm({ fields: { 'Machine ID': 'PUMP-07' } });
  await openScreen('Start', 'Record');
  await app.tapControl('Start');
  await app.waitForSampleCount(50);
  await openScreen('Pause', 'Record');
  await openScreen('Play', 'Session Review');
  await openScreen('Edit Details');
  await app.goBack();
  await openScreen(/Machine history/, 'Machine');
  await openScreen('Choose Sessions to Report', 'Machine');
  await app.goBack();
  await openScreen('Readings', 'Session Review', 'tab');
  await openScreen('Create Report', 'Report Builder');
  await openScreen('Generate', 'Report Preview');

  await page.reload();
  await app.tapControl('Run Demo');
  await app.fillForm({ options: ['Crankshaft'], fields: CRANK_FIELDS });
  await onScreen('Session Setup');
  await app.tapControl('Start');
  for (let count = 0; count < 5; count++) await app.tapControl('Take Reading');
  await onScreen('Crankshaft');
  await openScreen('Review', 'Session Review');
  await app.goBack();
  await expect(app.getByTestId('session-row')).toHaveCount(2);
  await onScreen('Home');
}
