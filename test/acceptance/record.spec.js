import { expect, test } from '../support/browser';
import { formatLine } from '../support/fixtures';
import { pinchOut } from '../support/gestures';

const WITHOUT_AUTO_STOP = { switches: { 'Auto-stop after one turn': false } };

test.describe('with zero, 0° mark and reversed sign', () => {
  test.beforeEach(async ({ app, adapter }) => {
    adapter.startStream(() => formatLine(5.1, 100));
    await app.connectWifi(adapter.port);
    await app.submitSessionSetup({ options: ['Single'] });
    await app.tapControl('Zero');
    await app.tapControl('Set 0° here');
    await app.tapControl('Reverse sign', 'checkbox');
    await app.tapControl('Start');
  });

  test('the readout is relative to the datum', async ({ app, adapter }) => {
    adapter.startStream(() => formatLine(5.12, 90));
    await expect(app.getByTestId('live-value')).toHaveText('-0.020');
    await expect(app.getByTestId('live-angle')).toHaveText('350°');
  });

  test('the datum controls are removed after the first sample', async ({ app }) => {
    await app.tapControl('Take Reading');
    await expect(app.getControl('Zero')).toBeHidden();
  });

  test('the PDF states the datum', async ({ app }) => {
    await app.tapControl('Take Reading');
    await app.stopRecording();
    expect((await app.createReport()).text).toContain('Zeroed at 5.100 mm · 0° mark at sensor 100° · Sign reversed');
  });
});

test.describe('the live plot', () => {
  test.beforeEach(async ({ app }) => {
    await app.startDemoRecording(WITHOUT_AUTO_STOP);
    await app.waitForSampleCount(30);
  });

  test('stops following new samples between a pinch and Zoom All', async ({ app }) => {
    const ticks = app.getByTestId('x-tick');
    await pinchOut(app.getControl('Line plot', 'img'));
    await app.waitForSampleCount((await app.getSampleCount()) + 5);
    const zoomedLabels = await ticks.allTextContents();

    await app.waitForSampleCount((await app.getSampleCount()) + 20);
    await expect(ticks).toHaveText(zoomedLabels);

    await app.tapControl('Zoom All');
    await expect(ticks.filter({ hasText: '10 s' })).toBeVisible();
  });

  test('pans with a mouse drag after a wheel zoom', async ({ app, page }) => {
    const ticks = app.getByTestId('x-tick');
    const { x, y } = await app.getControl('Line plot', 'img').boundingBox();
    await page.mouse.move(x + 200, y + 60);
    await page.mouse.wheel(0, -600);
    await expect(app.getControl('Zoom All')).toBeEnabled();
    const zoomedLabels = await ticks.allTextContents();

    await page.mouse.down();
    await page.mouse.move(x + 40, y + 60, { steps: 8 });
    await page.mouse.up();

    await expect(ticks).not.toHaveText(zoomedLabels);
  });
});

test('a demo session is labelled DEMO on Record, Review and Home', async ({ app }) => {
  await app.startDemoRecording();
  await app.waitForSampleCount(1);
  await expect(app.getByText(/^DEMO$/)).toBeVisible();
  await app.stopRecording();
  await expect(app.getByText(/^DEMO$/)).toBeVisible();
  await app.goBack();
  await expect(app.getByTestId('session-row')).toContainText('DEMO');
});

test('back navigation stops and saves the recording after a confirmation', async ({ app }) => {
  await app.startTypedRecording();
  await app.typeReadings([0.01, 0.02]);
  await app.goBack();
  await app.tapDialogButton('Stop and Save');
  await app.expectHeading('Session Review');
  await expect(app.getStatistic('count')).toHaveText('2');
});

test('back navigation before Start returns to the filled Session Setup', async ({ app }) => {
  await app.submitSessionSetup({ fields: { 'Machine ID': 'PUMP-07' } }, 'Run Demo');
  await app.expectHeading('Record');
  await app.goBack();
  await expect(app.getControl('Machine ID', 'textbox')).toHaveValue('PUMP-07');
});

test('a continuous recording of a press-only source can switch to single mode', async ({ app, adapter }) => {
  await app.connectWifi(adapter.port);
  await app.startRecording();
  adapter.sendPresses([[0.01, 0]]);
  await app.tapControl('Use Single Mode');
  await expect(app.getControl('Undo')).toBeVisible();
  adapter.sendPresses([[0.02, 0]]);
  await expect(app.getStatistic('min')).toHaveText('0.020');
});

test('the dial needle rotates to the reading', async ({ app }) => {
  await app.startTypedRecording();
  await app.typeReadings([0.05]);
  await expect(app.getByTestId('dial-needle')).toHaveAttribute('style', /rotate\(90deg\)/);
});

test('Undo removes the last reading', async ({ app }) => {
  await app.startTypedRecording();
  await app.typeReadings([0.01, 9]);
  await app.tapControl('Undo');
  await app.stopRecording();
  await expect(app.getStatistic('max')).toHaveText('0.010');
});

test('Stop discards a session without samples after a confirmation', async ({ app }) => {
  await app.startTypedRecording();
  await app.tapControl('Stop');
  await app.tapDialogButton('Discard');
  expect(await app.queryExportedDatabase('SELECT id FROM sessions')).toEqual([]);
});

test('the next launch discards a session without samples after a prompt', async ({ app, page }) => {
  await app.startTypedRecording();
  // The UI does not indicate when the session row has been committed.
  await page.waitForTimeout(2000);
  await page.reload();
  await app.tapDialogButton('Discard');
  expect(await app.queryExportedDatabase('SELECT id FROM sessions')).toEqual([]);
});
