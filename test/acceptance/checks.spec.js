import { range } from 'd3-array';
import { expect, FAIL_COLOUR, PASS_COLOUR, test } from '../support/browser';
import { formatLine, formatTriggerLine } from '../support/fixtures';
import { pinchOut } from '../support/gestures';

// Check 8 is in qr.spec.js, because it needs its own browser launch options.

const POINTS = [
  [0.01, 0],
  [0.04, 10],
  [0.025, 20],
];

async function recordThreePresses(app, adapter, fields) {
  await app.connectWifi(adapter.port);
  await app.startRecording({ options: ['Single'], fields });
  adapter.sendPresses(POINTS);
  await expect(app.getStatistic('count')).toHaveText('3');
}

test('1. Empty start', async ({ app }) => {
  await expect(app.getByText('No sessions yet. Connect a device or try the demo.')).toBeVisible();
  await expect(app.getByTestId('session-row')).toHaveCount(0);
});

test('2. Demo auto-stop', async ({ app }) => {
  await app.startDemoRecording({ options: ['Continuous', '10 Hz'], switches: { 'Auto-stop after one turn': true } });
  await app.expectHeading('Session Review');
  await expect(app.getStatistic('duration')).toHaveText('0:10');
  expect(Math.abs((await app.getSampleCount()) - 100)).toBeLessThanOrEqual(10);
  await expect(app.getByTestId('polar-trace')).toHaveAttribute('d', /^M[^M]+Z$/);
});

test('3. TIR arithmetic', async ({ app, adapter }) => {
  await recordThreePresses(app, adapter);
  await expect(app.getStatistic('tir')).toHaveText('0.030');
  await expect(app.getStatistic('avg')).toHaveText('0.025');
});

test('4. Threshold colour', async ({ app, adapter }) => {
  await recordThreePresses(app, adapter, { 'TIR threshold': '0.02' });
  await app.stopRecording();
  await expect(app.getByTestId('tir-badge')).toHaveCSS('background-color', FAIL_COLOUR);

  await app.tapControl('Edit Details');
  await app.fillForm({ fields: { 'TIR threshold': '0,05' } });
  await app.tapControl('Save');

  await expect(app.getByTestId('tir-badge')).toHaveCSS('background-color', PASS_COLOUR);
  await app.goBack();
  await expect(app.getByTestId('session-row')).toContainText('Within limit');
});

test('5. Unit switch', async ({ app, adapter }) => {
  await app.tapControl('Settings');
  await app.fillForm({ options: ['inch', '3'] });
  await app.goBack();
  adapter.startStream(() => formatLine(25.4));
  await app.connectWifi(adapter.port);
  await app.submitSessionSetup();
  await expect(app.getByTestId('live-value').locator('..')).toHaveText('1.000in');
  await expect(app.getByTestId('dial-unit')).toContainText('inch');
});

test('6. Pause time', async ({ app, page }) => {
  await app.startDemoRecording({ options: ['1 Hz'], switches: { 'Auto-stop after one turn': false } });
  for (const buttonName of ['Pause', 'Play', 'Stop']) {
    await page.waitForTimeout(5000);
    await app.tapControl(buttonName);
  }
  await app.expectHeading('Session Review');
  await expect(app.getStatistic('count')).toHaveText(/^1[012]$/);
  await expect(app.getStatistic('duration')).toHaveText(/^0:1[01]$/);
});

test('7. Device trigger, over TCP', async ({ app, adapter }) => {
  const idleLines = formatLine(0).repeat(8);
  const heldTriggerLines = formatTriggerLine(0.08, 47) + formatTriggerLine(0.09, 47);
  await app.connectWifi(adapter.port);
  await app.startRecording({ options: ['Single'] });

  adapter.sendText(idleLines + heldTriggerLines);
  adapter.startStream(() => formatLine(0.5));
  await expect(app.getByTestId('live-value')).toHaveText('0.500');
  await app.stopRecording();

  expect((await app.exportCsv()).rows).toMatchObject([{ value: '0.080', angle_deg: '47', trigger: 'device' }]);
});

test('7. Device trigger, over Bluetooth', async ({ app }) => {
  await app.connectBle('Tilt adapter');
  await app.startRecording({ options: ['Single'] });
  await app.clickDevControl('trigger');
  await app.stopRecording();
  expect((await app.exportCsv()).rows).toMatchObject([{ trigger: 'device' }]);
});

for (const { toggle, zoomedAxis, fixedAxis } of [
  { toggle: 'X only', zoomedAxis: 'x', fixedAxis: 'y' },
  { toggle: 'Y only', zoomedAxis: 'y', fixedAxis: 'x' },
]) {
  test(`9. Axis zoom, ${toggle}`, async ({ app }) => {
    const zoomedTicks = app.getByTestId(`${zoomedAxis}-tick`);
    const fixedTicks = app.getByTestId(`${fixedAxis}-tick`);
    await app.recordTypedSession(range(30).map((index) => (index % 7) / 100));
    await expect(app.getByTestId('line-trace')).toBeVisible();
    const initialZoomedLabels = await zoomedTicks.allTextContents();
    const initialFixedLabels = await fixedTicks.allTextContents();

    await app.tapControl(toggle, 'checkbox');
    await pinchOut(app.getControl('Line plot', 'img'));

    await expect(zoomedTicks).not.toHaveText(initialZoomedLabels);
    await expect(fixedTicks).toHaveText(initialFixedLabels);
    await app.tapControl('Zoom All');
    await expect(zoomedTicks).toHaveText(initialZoomedLabels);
  });
}

test('10. Report without location', async ({ app, adapter }) => {
  await app.tapControl('Settings');
  await app.getByText('Location in reports').click();
  await expect(app.getControl('Location in reports', 'switch')).not.toBeChecked();
  await app.goBack();
  await recordThreePresses(app, adapter, { 'Machine ID': 'PUMP-07', Operator: 'Inspector 12' });
  await app.stopRecording();
  await app.tapControl('Create Report');
  await expect(app.getControl('Include location', 'switch')).toBeDisabled();
  await app.signReport();

  const { text, bytes } = await app.generateReport();

  expect(text).toMatch(/PUMP-07.*Within limit.*TIR 0.030 mm.*Part of a turn: 20° covered/);
  expect(text).toMatch(/Reading against sample.*Reading against angle/);
  expect(text).toMatch(/Signature Inspector 12 Name .* UTC\+0[12]:00 Date/);
  expect(String(bytes)).toContain('/Subtype /Image');
  expect(text).not.toContain('Location');
  await app.saveReport();
  await expect(app.getByTestId('report-row')).toContainText('Signed · Inspector 12');
});

test('11. CSV export', async ({ app, adapter }) => {
  await recordThreePresses(app, adapter);
  await app.stopRecording();
  const { header, rows } = await app.exportCsv();
  expect(header).toBe('index,t_ms,value,unit,angle_deg,trigger');
  expect(rows.map(({ value }) => value)).toEqual(['0.010', '0.040', '0.025']);
});

test('12. Bluetooth off', async ({ app }) => {
  await app.clickDevControl('Bluetooth off');
  await app.tapControl('Connect Device');
  await expect(app.getByText('Bluetooth is off')).toBeVisible();
  await expect(app.getControl('Open Settings')).toBeVisible();
});
