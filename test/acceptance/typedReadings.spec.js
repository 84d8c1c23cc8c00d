import { expect, FAIL_COLOUR, test } from '../support/browser';
import { createShaftPoints, listAngles } from '../support/fixtures';

const STEPPED_FORM = { switches: { 'Stepped angles': true } };
const SIZE_LIMITS_FORM = {
  switches: { 'Size limits': true },
  fields: { 'Lower limit': '24.990', 'Upper limit': '25,010' },
};

test('twelve readings at 30° steps give a closed trace, the eccentricity and a PDF', async ({ app }) => {
  const inputs = createShaftPoints(listAngles(30)).map(([mm], index) =>
    mm.toFixed(4).replace('.', index % 2 === 0 ? '.' : ','),
  );
  await app.startTypedRecording(STEPPED_FORM);
  await app.typeReadings(inputs);
  await app.tapControl('Finish');

  await expect(app.getByTestId('polar-trace')).toHaveAttribute('d', /Z$/);
  await expect(app.getStatistic('eccentricity')).toHaveText('0.025');
  expect((await app.createReport()).text).toContain('Mostly off centre: 0.025 mm towards 40°');
});

test('invalid input shows an error and does not advance the step', async ({ app }) => {
  await app.startTypedRecording(STEPPED_FORM);
  await app.typeReadings(['0.01', '1e3']);
  await expect(app.getByText('“1e3” was not added')).toBeVisible();
  await expect(app.getByText('Next position: 30° (2 of 12)')).toBeVisible();
});

test('Change sign enters a negative value without a minus key', async ({ app }) => {
  await app.startTypedRecording();
  await app.fillForm({ fields: { Reading: '0,02' } });
  await app.tapControl('Change sign');
  await app.tapControl('Add');
  await expect(app.getStatistic('min')).toHaveText('-0.020');
});

test('typed readings are labelled in the table, the CSV and the PDF', async ({ app }) => {
  await app.recordTypedSession([0.01]);
  await app.tapControl('Readings', 'tab');
  await expect(app.getByTestId('reading-row')).toContainText('typed');
  expect((await app.exportCsv()).rows).toMatchObject([{ trigger: 'typed' }]);
  expect((await app.createReport()).text).toContain('Typed readings');
});

test('Review shows "No angle data" when no sample has an angle', async ({ app }) => {
  await app.recordTypedSession([0.01]);
  await expect(app.getByText(/^No angle data$/)).toBeVisible();
});

test('each reading is classified against the size limits on entry', async ({ app }) => {
  await app.startTypedRecording(SIZE_LIMITS_FORM);
  for (const [input, expectedClass] of [
    ['24.989', 'Low'],
    ['25.010', 'Good'],
    ['25.100', 'High'],
  ]) {
    await app.typeReadings([input]);
    await expect(app.getByTestId('size-badge')).toContainText(expectedClass);
  }
});

test('an oversize batch fails on Review, in the PDF and on Home', async ({ app, page }) => {
  await app.recordTypedSession(Array(20).fill('25.100'), SIZE_LIMITS_FORM);
  await expect(app.getByTestId('tir-badge')).toHaveCSS('background-color', FAIL_COLOUR);
  await expect(app.getStatistic('out')).toHaveText('20');
  expect((await app.createReport()).text).toMatch(/Over limit.*24.990 to 25.010 mm.*Out of limits 20.*20 25.100 High/);
  await page.reload();
  await expect(app.getByTestId('session-row')).toContainText('Over limit');
});
