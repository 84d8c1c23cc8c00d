import { expect, test } from '../support/browser';

const MARK_DEG = 30;

/** Records four samples whose high spot is 90° after the mark. Starts on Record and ends on Session Review. */
async function recordTurn(app, adapter, eccentricity) {
  await app.expectHeading('Record');
  await app.tapControl('Start');
  adapter.sendPresses([0, eccentricity, 0, -eccentricity].map((mm, index) => [mm, MARK_DEG + index * 90]));
  await app.waitForSampleCount(4);
  await app.stopRecording();
}

async function recordPoints(app, adapter, eccentricities) {
  for (const [index, eccentricity] of eccentricities.entries()) {
    if (index > 0) await app.tapControl('Next point');
    await recordTurn(app, adapter, eccentricity);
  }
}

test('three points, as found and as left, give one PDF with the correct table', async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.tapControl('New Session');
  await app.tapControl('Add measuring point');
  await app.fillForm({
    options: ['As found', 'Single'],
    fields: { 'Session name': 'Shaft', 'Machine ID': 'PUMP-07', 'Measuring point': 'Seat 1' },
  });
  await app.tapControl('Start');
  await app.expectHeading('Record');
  adapter.sendPresses([[0, MARK_DEG]]);
  await app.tapControl('Set 0° here');
  await recordPoints(app, adapter, [0.03, 0.06, 0.02]);
  await app.goBack();
  await app.getByTestId('session-row').filter({ hasText: 'Seat 1' }).click();
  await app.tapControl('Measure as left');
  await recordPoints(app, adapter, [0.01, 0.012, 0.005]);

  await app.tapControl(/Machine history/);
  await app.tapControl('Choose Sessions to Report');
  const { text } = await app.createReport();

  const tableRows = [...text.matchAll(/(Seat \d) (As \w+) \d+ \w+ \d+ (\S+) 0.050 mm (\S+) (\d+°) (\w+) limit/g)];
  expect(tableRows.map((match) => match.slice(1).join(' '))).toEqual([
    'Seat 1 As found 0.060 0.030 90° Over',
    'Seat 1 As left 0.020 0.010 90° Within',
    'Seat 2 As found 0.120 0.060 90° Over',
    'Seat 2 As left 0.024 0.012 90° Within',
    'Seat 3 As found 0.040 0.020 90° Within',
    'Seat 3 As left 0.010 0.005 90° Within',
  ]);
  expect(text.match(/Reading against angle/g)).toHaveLength(6);
});

test.describe('with two sessions whose machine IDs differ in case and whitespace', () => {
  async function recordStage(app, { machineId, options, values }) {
    await app.tapControl('New Session');
    await app.tapControl('Add measuring point');
    await app.fillForm({
      options,
      switches: { 'Type the readings': true, 'Stepped angles': true },
      fields: { 'Session name': options[0], 'Machine ID': machineId, 'Measuring point': 'Seat 1' },
    });
    await app.tapControl('90°', 'radio');
    await app.tapControl('Start');
    await app.expectHeading('Record');
    await app.tapControl('Start');
    await app.typeReadings(values);
    await app.stopRecording();
  }

  test.beforeEach(async ({ app }) => {
    await recordStage(app, { machineId: 'pump-07 ', options: ['As found', 'inch'], values: [0, 0.005, 0, -0.005] });
    await app.goBack();
    await recordStage(app, { machineId: 'PUMP-07', options: ['As left', 'mm'], values: [0, 0.01, 0, -0.01] });
  });

  test('the machine screen compares them in one unit', async ({ app }) => {
    await app.tapControl(/Machine history/);
    await expect(app.getByTestId('point-summary').getByRole('button')).toHaveText([
      'As found0.2540.12790°Over limit',
      'As left0.0200.01090°Within limit',
    ]);
  });

  test('the machine screen overlays them on one polar plot', async ({ app }) => {
    await app.tapControl(/Machine history/);
    await expect(app.getControl('Two runs overlaid', 'img').getByTestId('polar-trace')).toHaveCount(2);
  });

  test('deleting one warns that their shared report is deleted too', async ({ app, page }) => {
    await app.tapControl(/Machine history/);
    await app.tapControl('Choose Sessions to Report');
    await app.createReport();
    await app.saveReport();
    await page.reload();
    await app.getByTestId('session-row').first().click();
    await expect(app.getByTestId('report-row')).toContainText('2 sessions');
    await app.tapControl('Delete Session');
    await expect(app.getByText('1 report shared with other sessions')).toBeVisible();
  });

  test('Session Setup offers the latest setup for that machine ID', async ({ app }) => {
    await app.goBack();
    await app.tapControl('New Session');
    await app.fillForm({ fields: { 'Machine ID': 'Pump-07' } });
    await app.tapControl('Use Last Setup');
    await expect(app.getControl('Session name', 'textbox')).toHaveValue('As left');
    await expect(app.getControl('90°', 'radio')).toBeChecked();
  });

  test('the search on Home matches all of its words', async ({ app }) => {
    await app.goBack();
    await app.fillForm({ fields: { Search: 'PUMP found' } });
    await expect(app.getByTestId('session-row')).toHaveText([/As found/]);
  });
});
