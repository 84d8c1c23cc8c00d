import { DEMO_DEVICE, originOf } from '../../../src/services/adapter/link';
import { openSheetJob, SheetJob } from '../../../src/services/workflows/SheetJob';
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

test('undoReading removes the last added reading, whichever crank is selected', async () => {
  const job = startSheetJob(await createHarness(), [[0, 0, 0, 0, 0], []]);
  job.typeReading(1);
  job.selectCrank(1);
  job.undoReading();
  expect(job.session.sheet.readings.map(({ length }) => length)).toEqual([5, 0]);
});

test('undoReading does not remove readings that were loaded from the database', async () => {
  const job = startSheetJob(await createHarness(), [[0, 0, 0, 0, 0]]);
  job.undoReading();
  expect(job.session.sheet.readings[0]).toHaveLength(5);
});

test('reopening a sheet during write failures keeps its unsaved readings', async () => {
  const harness = await createHarness();
  const { id } = await harness.storeSession([], { sheet: createSheet([[]]) });
  harness.sqlite.getFault = (sql) => (sql.startsWith('INSERT') ? 'before' : null);
  (await openSheetJob(harness.runtime, id)).typeReading(1);
  const reopenedJob = await openSheetJob(harness.runtime, id);

  harness.sqlite.getFault = () => null;
  reopenedJob.typeReading(2);
  await harness.clock.advanceTime(2000);

  expect((await harness.runtime.sessions.get(id)).sheet.readings).toMatchObject([[{ value: 1 }, { value: 2 }]]);
});

test('a second device can add to a partially measured crank only after retakeCrank', async () => {
  const harness = await createConnectedHarness(TEST_DEVICES.wifi);
  const job = startSheetJob(harness, [[]]);
  harness.sendText(formatTriggerLine(1));
  await harness.connectDevice(TEST_DEVICES.ble);

  harness.sendText(formatTriggerLine(2));
  expect(job.session.sheet.readings).toMatchObject([[{ value: 1 }]]);

  job.retakeCrank(1);
  harness.sendText(formatTriggerLine(3));
  expect(job.session.sheet.readings).toMatchObject([[{ value: 3 }]]);
});

test('a change of channel clears only the cranks measured with the connected device', async () => {
  const harness = await createConnectedHarness();
  const job = startSheetJob(harness, [[0, 0, 0, 0, 0], []]);
  harness.sendText('DT10001+0000005.000M\rDT10002+0000000.010M\r');
  job.chooseChannel('02');
  expect(job.session.sheet.readings).toMatchObject([Array(5).fill({ value: 0 }), [{ value: 0.01 }]]);
});

test('retakeCrank reopens a complete sheet', async () => {
  const job = startSheetJob(await createHarness(), [[0, 0, 0, 0]]);
  job.typeReading(0);
  job.retakeCrank(1);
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
