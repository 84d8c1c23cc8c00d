import { expect, test } from '../support/browser';
import { listStoredFiles } from '../support/browserState';
import { MARKUP_INJECTION } from '../support/fixtures';
import { addExifTags, createJpeg } from '../support/jpeg';

const A4_SIZE = [595, 842];
const LETTER_SIZE = [612, 792];

test.use({ permissions: ['geolocation'], geolocation: { latitude: 51.47778, longitude: -0.0015, accuracy: 12 } });

test.describe('Report Builder', () => {
  test.beforeEach(async ({ app }) => {
    await app.recordTypedSession([0.01, 0.02, 0.03], { switches: { 'Stepped angles': true } });
    await app.tapControl('Create Report');
  });

  test('previews a default report as one A4 page', async ({ app }) => {
    expect((await app.generateReport()).pages).toMatchObject([{ size: A4_SIZE }]);
    await expect(app.getControl('PDF', 'document').locator('canvas')).toHaveCount(1);
  });

  test('applies the EXIF orientation of a photo and limits it to 1600 px', async ({ app, page }) => {
    await app.chooseImage('Photo', addExifTags(await createJpeg(page, { width: 2400, height: 1200 })));
    expect(String((await app.generateReport()).bytes)).toMatch(/\/Width 800\s+\/Height 1600/);
  });

  test('removes the GPS tags of a photo', async ({ app, page }) => {
    await app.chooseImage('Photo', addExifTags(await createJpeg(page, { width: 400, height: 300 })));
    const { bytes, text } = await app.generateReport();
    expect(bytes.includes('Exif')).toBe(false);
    expect(text).not.toContain('51.47');
  });

  test('prints the coordinates when Include location is on', async ({ app }) => {
    await app.fillForm({ switches: { 'Include location': true } });
    expect((await app.generateReport()).text).toContain('51.47778° N, 0.00150° W (±12 m)');
  });

  const TEXT_BY_SWITCH = {
    'Include line plot': 'Reading against sample',
    'Include polar plot': 'Reading against angle',
    'Include TIR indicator': 'Within limit',
  };
  for (const [switchName, sectionText] of Object.entries(TEXT_BY_SWITCH)) {
    test(`omits only its own section when ${switchName} is off`, async ({ app }) => {
      await app.fillForm({ switches: { [switchName]: false } });
      const { text } = await app.generateReport();
      const missingTexts = Object.values(TEXT_BY_SWITCH).filter((candidate) => !text.includes(candidate));
      expect(missingTexts).toEqual([sectionText]);
    });
  }

  test('rejects notes over 10,000 characters', async ({ app }) => {
    await app.fillForm({ fields: { Notes: 'x'.repeat(10_001) } });
    await app.tapControl('Generate');
    await expect(app.getByText('Use at most 10000 characters')).toBeVisible();
  });

  test('appends dictated text to the notes', async ({ app }) => {
    await app.fillForm({ fields: { Notes: 'Typed.' } });
    await app.tapControl('Dictate');
    await expect(app.getControl('Notes', 'textbox')).toHaveValue('Typed. Coupling removed before measuring.');
  });

  test('keeps the photo library available when the camera is denied', async ({ app, page }) => {
    await app.clickDevControl('Deny camera');
    await app.tapControl('Take Photo');
    await expect(app.getByText('not allowed to use the camera')).toBeVisible();
    await app.chooseImage('Photo', await createJpeg(page, { width: 40, height: 30 }));
  });

  test('hides Dictate when the microphone is denied', async ({ app }) => {
    await app.clickDevControl('Deny microphone');
    await app.tapControl('Dictate');
    await expect(app.getControl('Dictate')).toBeHidden();
  });

  test('generates a report without coordinates when location is denied', async ({ app }) => {
    await app.clickDevControl('Deny location');
    await app.getByText('Include location').click();
    await expect(app.getByText('not allowed to use the location')).toBeVisible();
    expect((await app.generateReport()).text).not.toContain('Location');
  });

  test('offers the share sheet when there is no mail account', async ({ app }) => {
    await app.clickDevControl('No mail account');
    await app.tapControl('Generate');
    await app.tapControl('Email');
    await expect(app.getByText('No mail account is set up')).toBeVisible();
    const { name } = await app.downloadFile(app.getByTestId('dialog').getByRole('button', { name: 'Share' }));
    expect(name).toMatch(/\.pdf$/);
  });
});

test('markup in a machine ID stays text in the PDF and is removed from the file name', async ({ app }) => {
  await app.recordTypedSession([0.01], { fields: { 'Machine ID': MARKUP_INJECTION } });
  const { text, name } = await app.createReport();
  expect(text).toContain(`Machine ID ${MARKUP_INJECTION}`);
  expect(name).toMatch(/^img-src-x-onerror-alert-1_Drive-end_[\d_-]+\.pdf$/);
});

test.describe('a demo report with long notes in the en-US locale', () => {
  test.use({ locale: 'en-US' });
  let report;

  test.beforeEach(async ({ app }) => {
    await app.startDemoRecording({ options: ['Single'] });
    await app.tapControl('Take Reading');
    await app.stopRecording();
    await app.tapControl('Create Report');
    await app.fillForm({ fields: { Notes: 'Müller coupling checked.\n'.repeat(120) } });
    report = await app.generateReport();
  });

  test('prints every line on three Letter pages', () => {
    expect(report.text.match(/Müller/g)).toHaveLength(120);
    expect(report.pages).toMatchObject(Array(3).fill({ size: LETTER_SIZE }));
  });

  test('has DEMO on each page', () => {
    expect(report.pages.map(({ text }) => text.includes('DEMO'))).toEqual([true, true, true]);
  });
});

test.describe('a saved report after a reload', () => {
  let originalBytes;

  test.beforeEach(async ({ app, page }) => {
    await app.recordTypedSession([0.01]);
    originalBytes = (await app.createReport()).bytes;
    await app.saveReport();
    await page.reload();
    await app.getByTestId('session-row').click();
    await app.getByTestId('report-row').click();
  });

  test('prints the original PDF', async ({ app }) => {
    const { bytes } = await app.downloadFile(app.getControl('Print'));
    expect(bytes.equals(originalBytes)).toBe(true);
  });

  test('is deleted with its files', async ({ app, page }) => {
    await app.tapControl('Delete');
    await app.tapDialogButton('Delete');
    await expect(app.getByText('Reports: 0')).toBeVisible();
    expect(await listStoredFiles(page)).toEqual([]);
  });
});
