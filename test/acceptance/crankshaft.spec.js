import { expect, test } from '../support/browser';

/** X, P, T, S and Y in mm for eight cranks, from a publicly posted ship's sheet. */
const VALUES_BY_CRANK = [
  [0, 0.01, 0, 0, 0.01],
  [0, 0.01, 0.01, 0.01, 0.01],
  [0, 0.02, 0.03, 0.01, 0.01],
  [0, 0.02, 0.03, 0.01, 0],
  [0, 0.03, 0.03, 0.015, 0],
  [0, 0.03, 0.02, 0.01, 0.01],
  [0, 0, 0, 0, 0.01],
  [0, -0.03, -0.03, -0.01, 0],
];
const EXPECTED_V = [-0.005, 0.005, 0.025, 0.03, 0.03, 0.015, -0.005, -0.03];
const EXPECTED_H = [0.01, 0, 0.01, 0.01, 0.015, 0.02, 0, -0.02];

function createSheetForm(crankCount, switches) {
  const limits = { 'V plus': '0,03', 'V minus': '0.03', 'H plus': '0.02', 'H minus': '0.02' };
  return {
    options: ['Crankshaft', 'Cold'],
    switches,
    fields: { 'Machine ID': 'ME-1', 'Number of cranks': String(crankCount), ...limits },
  };
}

const TYPED_SHEET_FORM = createSheetForm(1, { 'Type the readings': true });

test('an eight-crank sheet gives its V and H, with a reload half-way', async ({ app, adapter, page }) => {
  // A different offset per crank simulates refitting the gauge.
  const values = VALUES_BY_CRANK.flatMap((crankValues, crankIndex) => crankValues.map((mm) => mm + crankIndex));
  await app.connectWifi(adapter.port);
  await app.submitSessionSetup(createSheetForm(8));
  await app.expectHeading('Next: crank 1, X');
  adapter.sendPresses(values.slice(0, 22).map((mm) => [mm, 0]));
  await app.expectHeading('Next: crank 5, T');
  await app.goBack();
  await expect(app.getByTestId('session-row')).toContainText('4 of 8 cranks measured');

  await page.reload();
  await app.getByTestId('session-row').click();
  await app.expectHeading('Next: crank 5, T');
  await app.typeReadings(values.slice(22).map((mm) => mm.toFixed(3)));
  await app.tapControl('Finish');

  await app.expectHeading('Session Review');
  await expect(app.getByTestId('tir-badge')).toContainText('Within limit');
  await expect(app.getByTestId('crank-8-v')).toHaveText('-0.030');
  const { rows } = await app.exportCsv();
  expect(rows.map(({ v }) => Number(v))).toEqual(EXPECTED_V);
  expect(rows.map(({ h }) => Number(h))).toEqual(EXPECTED_H);
});

test('the PDF has the conditions, the table and the formulas', async ({ app }) => {
  await app.submitSessionSetup(TYPED_SHEET_FORM);
  await app.typeReadings(VALUES_BY_CRANK[2]);
  await app.tapControl('Finish');
  const { text } = await app.createReport();
  expect(text).toContain('Engine cold');
  expect(text).toContain('1 0.000* 0.020* 0.030* 0.010* 0.010* +0.025 +0.010');
  expect(text).toContain('V = T − B');
});

test('Take Again replaces the readings of a crank', async ({ app }) => {
  await app.submitSessionSetup(TYPED_SHEET_FORM);
  await app.typeReadings([0, 0, 0.04, 0, 0]);
  await expect(app.getStatistic('v')).toHaveText('+0.040');
  await app.tapControl('Take Again');
  await app.tapDialogButton('Clear');
  await app.typeReadings([0, 0, 0.01, 0, 0]);
  await expect(app.getStatistic('v')).toHaveText('+0.010');
});

test('both deflection plots include the previous measurement', async ({ app }) => {
  await app.submitSessionSetup(TYPED_SHEET_FORM);
  await app.typeReadings(VALUES_BY_CRANK[0]);
  await app.goBack();
  await app.submitSessionSetup(TYPED_SHEET_FORM);
  await app.typeReadings(VALUES_BY_CRANK[1]);
  await app.tapControl('Finish');
  await expect(app.getByTestId('previous')).toHaveCount(2);
});
