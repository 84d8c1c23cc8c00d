import { expect, test } from '../support/browser';
import { getMemoryUsageMb } from '../support/browserState';
import { formatLine } from '../support/fixtures';

const WITHOUT_AUTO_STOP = { switches: { 'Auto-stop after one turn': false } };
const MAX_MEMORY_GROWTH_MB = 10;

async function startContinuousRecording(app, adapter, transport = 'Wi-Fi') {
  adapter.startStream((index) => formatLine(index / 1000, index % 360));
  if (transport === 'Wi-Fi') await app.connectWifi(adapter.port);
  else await app.connectBle('Tilt adapter');
  await app.startRecording(WITHOUT_AUTO_STOP);
  await app.waitForSampleCount(10);
}

for (const transport of ['Wi-Fi', 'Bluetooth']) {
  test(`a 4 s dropout over ${transport} resumes in the same session`, async ({ app, adapter }) => {
    await startContinuousRecording(app, adapter, transport);
    await app.clickDevControl('Drop the link for 4 s');
    await expect(app.getByText('Reconnecting…')).toBeVisible();
    await app.waitForSampleCount((await app.getSampleCount()) + 5);
    await expect(app.getByText('Reconnecting…')).toBeHidden();
    await app.stopRecording();
    await app.goBack();
    await expect(app.getByTestId('session-row')).toHaveCount(1);
    await expect(app.getByTestId('session-row')).not.toContainText('Cut off');
  });

  test(`a 15 s dropout over ${transport} completes and saves the session`, async ({ app, adapter }) => {
    await startContinuousRecording(app, adapter, transport);
    await app.clickDevControl('Drop the link for 15 s');
    await expect(app.getByText('Reconnecting…')).toBeVisible();
    const sampleCount = await app.getSampleCount();
    await app.expectHeading('Session Review');
    await expect(app.getByText('Cut off: the link to the gauge was lost')).toBeVisible();
    expect((await app.exportCsv()).rows).toHaveLength(sampleCount);
  });
}

test('the last value of an adapter that stops sending is sampled for at most 2 s', async ({ app, adapter }) => {
  await startContinuousRecording(app, adapter);
  adapter.stopStream();
  adapter.sendText(formatLine(7));
  await app.expectHeading('Session Review');
  const lastValueRows = (await app.exportCsv()).rows.filter(({ value }) => value === '7.000');
  expect(lastValueRows.at(-1).t_ms - lastValueRows[0].t_ms).toBeLessThanOrEqual(2000);
});

test('a reload leaves an interrupted session that lacks at most the last second', async ({ app, adapter, page }) => {
  await startContinuousRecording(app, adapter);
  await app.waitForSampleCount(25);
  const sampleCount = await app.getSampleCount();
  await page.reload();
  await app.getByTestId('session-row').click();
  await expect(app.getByText('Interrupted: the app closed')).toBeVisible();
  expect(await app.getSampleCount()).toBeGreaterThanOrEqual(sampleCount - 10);
});

test('the bad-line warning is shown only while malformed lines arrive', async ({ app, adapter }) => {
  await startContinuousRecording(app, adapter, 'Bluetooth');
  await app.clickDevControl('sends garbage');
  await expect(app.getByText('Over 20%')).toBeVisible();
  await app.clickDevControl('sends garbage');
  await expect(app.getByText('Over 20%')).toBeHidden();
});

test('Record is paused with a notice after the app returns from the background', async ({ app, adapter }) => {
  await startContinuousRecording(app, adapter);
  await app.clickDevControl('App in the background');
  await app.clickDevControl('App in the background');
  await expect(app.getByText('went to the background')).toBeVisible();
  await expect(app.getControl('Play')).toBeVisible();
});

test('Stop during write failures waits until every sample is stored', async ({ app, adapter }) => {
  await startContinuousRecording(app, adapter);
  await app.clickDevControl('Database writes fail');
  await expect(app.getByText('Saving failed')).toBeVisible();
  await app.tapControl('Stop');
  await expect(app.getControl('Stop')).toBeDisabled();
  const sampleCount = await app.getSampleCount();

  await app.clickDevControl('Database writes fail');

  await app.expectHeading('Session Review');
  expect((await app.exportCsv()).rows).toHaveLength(sampleCount);
});

test('100 MB without a line terminator does not increase memory or block Stop', async ({ app, adapter, page }) => {
  await app.connectWifi(adapter.port);
  await app.startRecording(WITHOUT_AUTO_STOP);
  const initialMemoryMb = await getMemoryUsageMb(page);
  adapter.sendText(`${'x'.repeat(100e6)}\n${formatLine(1)}`);
  await expect(app.getStatistic('max')).toHaveText('1.000', { timeout: 60_000 });
  expect((await getMemoryUsageMb(page)) - initialMemoryMb).toBeLessThan(MAX_MEMORY_GROWTH_MB);
  await app.stopRecording();
});

test('10,000 lines per second do not increase memory or block Stop', async ({ app, adapter, page }) => {
  await startContinuousRecording(app, adapter);
  const initialMemoryMb = await getMemoryUsageMb(page);
  adapter.startStream((index) => formatLine(index / 1000).repeat(100), 10);
  await app.waitForSampleCount(80);
  expect((await getMemoryUsageMb(page)) - initialMemoryMb).toBeLessThan(MAX_MEMORY_GROWTH_MB);
  await app.stopRecording();
});
