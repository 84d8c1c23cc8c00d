import { expect, test } from '../support/browser';

test('the settings prefill Session Setup', async ({ app }) => {
  await app.tapControl('Settings');
  await app.fillForm({ fields: { 'Default threshold': '0,254', 'Company name': 'Dock 4' } });
  await app.fillForm({ options: ['inch', '4', '5 Hz'] });
  await expect(app.getControl('5 Hz', 'radio')).toBeChecked();
  await app.goBack();

  await app.tapControl('New Session');

  await expect(app.getControl('Company', 'textbox')).toHaveValue('Dock 4');
  await expect(app.getControl('TIR threshold', 'textbox')).toHaveValue('0.01');
  for (const option of ['inch', '4', '5 Hz']) await expect(app.getControl(option, 'radio')).toBeChecked();
});

test('the polar plot uses the angle interval from Settings', async ({ app }) => {
  await app.tapControl('Settings');
  await app.fillForm({ options: ['45°'] });
  await app.goBack();
  await app.recordTypedSession([0.001], { switches: { 'Stepped angles': true } });
  await expect(app.getControl('Polar plot', 'img')).toContainText('315°');
});

test('Session Setup prefills the last operator after a reload', async ({ app, page }) => {
  await app.recordTypedSession([0.001], { fields: { Operator: 'Inspector 12' } });
  await page.reload();
  await app.tapControl('New Session');
  await expect(app.getControl('Operator', 'textbox')).toHaveValue('Inspector 12');
});
