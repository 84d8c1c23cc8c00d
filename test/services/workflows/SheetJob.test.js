import { DEMO_DEVICE, originOf } from '../../../src/services/adapter/link';
import { SheetJob } from '../../../src/services/workflows/SheetJob';
import { createSession, createSheet, formatTriggerLine } from '../../support/fixtures';
import { createConnectedHarness, createHarness, createStreamingHarness, TEST_DEVICES } from '../../support/Harness';

function startSheetJob(harness, valuesByCrank, device = TEST_DEVICES.wifi) {
  const job = new SheetJob(harness.runtime, createSession({ ...originOf(device), sheet: createSheet(valuesByCrank) }));
  job.attach();
  return job;
}

test('a reconnect timeout does not complete the sheet', async () => {
  const harness = await createStreamingHarness();
  const job = startSheetJob(harness, [[]]);
  harness.sendText(formatTriggerLine(1));
  await harness.clock.advanceTime(20_000);
  expect(harness.gauge.status).toBe('failed');
  expect(job.session).toMatchObject({ state: 'paused', sampleCount: 1 });
});

test('after a restart, the sheet resumes in the partially measured crank', async () => {
  const harness = await createHarness();
  const job = startSheetJob(harness, [[], [], []]);
  job.selectCrank(2);
  job.typeReading(1);
  job.typeReading(1.01);
  await harness.clock.advanceTime(0);

  const restarted = await harness.restartApp();
  const [session] = await restarted.listSessions();

  expect(new SheetJob(restarted.runtime, session).next).toEqual({ crank: 2, position: 'T' });
});

test('the last reading completes the sheet', async () => {
  const job = startSheetJob(await createHarness(), [[0, 0, 0, 0]]);
  job.typeReading(0);
  expect(job.session).toMatchObject({ state: 'complete', endReason: 'sheet-full' });
});

test('retake reopens a complete sheet', async () => {
  const job = startSheetJob(await createHarness(), [[0, 0, 0, 0]]);
  job.typeReading(0);
  job.retake(1);
  expect(job.session.state).toBe('paused');
  expect(job.next).toEqual({ crank: 1, position: 'X' });
});

test('the demo adapter fills a demo sheet', async () => {
  const harness = await createConnectedHarness(DEMO_DEVICE);
  const job = startSheetJob(harness, [[]], DEMO_DEVICE);
  await harness.clock.advanceTime(26_000);
  expect(job.session.sampleCount).toBe(5);
});

test('the demo adapter cannot add readings to a non-demo sheet', async () => {
  const harness = await createConnectedHarness(DEMO_DEVICE);
  const job = startSheetJob(harness, [[]]);
  await harness.clock.advanceTime(26_000);
  expect(job.takeReading()).toEqual({ refusal: 'No gauge is connected.' });
  expect(job.session.sampleCount).toBe(0);
});
