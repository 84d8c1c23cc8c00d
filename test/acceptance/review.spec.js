import { expect, test } from '../support/browser';
import { createShaftPoints, listAngles } from '../support/fixtures';

const KEYWAY_ANGLES = [130, 140];
const POINTS = createShaftPoints(listAngles(10)).map(([mm, deg]) => [KEYWAY_ANGLES.includes(deg) ? -1 : mm, deg]);

/** The drawing has pointerEvents "none" and its parent handles the tap, so the actionability check is skipped. */
const tapPlot = (app, name, position) => app.getControl(name, 'img').click({ force: true, position });

test.beforeEach(async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.startRecording({ options: ['Single'] });
  adapter.sendPresses(POINTS);
  await app.waitForSampleCount(POINTS.length);
  await app.stopRecording();
});

test.describe('with an excluded angle range', () => {
  test.beforeEach(async ({ app }) => {
    await app.fillForm({ fields: { 'From angle': '125', 'To angle': '145' } });
    await app.tapControl('Exclude Range');
    await expect(app.getStatistic('count')).toHaveText('34');
  });

  test('the statistics and the verdict omit the excluded samples', async ({ app }) => {
    await expect(app.getStatistic('tir')).toHaveText('0.050');
    await expect(app.getStatistic('high-spot')).toHaveText('40°');
    await expect(app.getByTestId('tir-badge')).toContainText('Within limit');
  });

  test('both plots still draw the excluded samples', async ({ app }) => {
    await expect(app.getByTestId('excluded')).toHaveCount(2);
  });

  test('the CSV omits the excluded samples', async ({ app }) => {
    expect((await app.exportCsv()).rows).toHaveLength(34);
  });

  test('the PDF states the exclusion and the TIR of all samples', async ({ app }) => {
    const { text } = await app.createReport();
    expect(text).toContain('2 readings of 36 excluded (125° to 145°). With all included, TIR is 1.025 mm.');
  });

  test('Include Again restores the samples after a reload', async ({ app, page }) => {
    await page.reload();
    await app.getByTestId('session-row').filter({ hasText: '0.050 mm' }).click();
    await app.tapControl('Include Again');
    await expect(app.getStatistic('tir')).toHaveText('1.025');
  });
});

test('a tap on the polar plot selects the nearest sample on both plots', async ({ app }) => {
  await tapPlot(app, 'Polar plot', { x: 288, y: 161 });
  await expect(app.getByTestId('selected-sample')).toContainText(/0.016 mm.*No. 10.* s · 90°/);
  await expect(app.getByTestId('selection')).toHaveCount(2);
});

test('a sample excluded from the line plot is unchecked in the readings table', async ({ app }) => {
  await tapPlot(app, 'Line plot', { x: 140, y: 190 });
  await expect(app.getByTestId('selected-sample')).toContainText('No. 14');
  await app.tapControl('Exclude');
  await expect(app.getStatistic('count')).toHaveText('35');
  await app.tapControl('Readings', 'tab');
  await app.getByTestId('reading-row').last().scrollIntoViewIfNeeded();
  await expect(app.getControl('Include reading 14', 'checkbox')).not.toBeChecked();
});
