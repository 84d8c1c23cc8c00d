import { loadLogo, saveLogo } from '../../../src/services/workflows/pictures';
import { deleteSession } from '../../../src/services/workflows/removal';
import { generateReport, rememberGauge, saveReport, startingDraft } from '../../../src/services/workflows/reports';
import { ignoreProgress, MARKUP_INJECTION } from '../../support/fixtures';
import { createHarness } from '../../support/Harness';

const IMAGE_URI = 'data:image/png;base64,AAAA';
const VALUES = [0.01, 0.04];

let harness;
let runtime;

beforeEach(async () => {
  harness = await createHarness();
  runtime = harness.runtime;
});

async function createReport(sessions, draftOverrides) {
  const draft = { ...(await startingDraft(runtime, sessions)), ...draftOverrides };
  const sessionIds = sessions.map(({ id }) => id);
  return generateReport(runtime, sessionIds, draft, ignoreProgress);
}

const readHtml = (report) => harness.cache.readText(report.file.path);

describe('escaping', () => {
  function expectEscaped(html) {
    expect(html).not.toContain('<img src=x');
    expect(html).toContain('&#60;img src=x onerror=alert(1)&#62; ../$&#38;');
  }

  test.each(['name', 'machineId', 'operator', 'company', 'point', 'deviceName'])(
    'session.%s is escaped',
    async (field) => {
      const session = await harness.storeSession(VALUES, { [field]: MARKUP_INJECTION });
      expectEscaped(readHtml(await createReport([session, session])));
    },
  );

  test.each(['notes', 'signedBy', 'gaugeSerial'])('draft.%s is escaped', async (field) => {
    const session = await harness.storeSession(VALUES);
    expectEscaped(readHtml(await createReport([session], { [field]: MARKUP_INJECTION })));
  });
});

describe('location', () => {
  let session;

  beforeEach(async () => {
    session = await harness.storeSession(VALUES);
    runtime.locator = {
      requestAccess: async () => true,
      locate: jest.fn(async () => ({ lat: -33.85678, lon: 151.21529, accuracyM: 7.2 })),
    };
  });

  test('is printed with its accuracy when the setting and the toggle are on', async () => {
    const report = await createReport([session], { includeLocation: true });
    expect(readHtml(report)).toContain('33.85678° S, 151.21529° E (±8 m)');
  });

  test.each([
    { locationInReports: true, includeLocation: false },
    { locationInReports: false, includeLocation: true },
  ])('is not requested with %j', async ({ locationInReports, includeLocation }) => {
    await runtime.settings.update({ locationInReports });
    const report = await createReport([session], { includeLocation });
    expect(runtime.locator.locate).not.toHaveBeenCalled();
    expect(report.position).toBeNull();
  });

  test('is omitted after a timeout of 10 s', async () => {
    runtime.locator.locate = () => new Promise(() => {});
    const pendingReport = createReport([session], { includeLocation: true });
    await harness.clock.advanceTime(10_000);
    expect((await pendingReport).position).toBeNull();
  });
});

describe('gauge record', () => {
  const gaugeRecord = { gaugeSerial: 'A-1234', gaugeCalibratedOn: '2026-11-30' };
  let session;

  beforeEach(async () => {
    session = await harness.storeSession(VALUES, { deviceId: 'first-gauge' });
    await rememberGauge(runtime, await createReport([session], gaugeRecord));
  });

  test('prefills the next draft for the same device', async () => {
    expect(await startingDraft(runtime, [session])).toMatchObject(gaugeRecord);
  });

  test('does not prefill a draft for another channel of the same device', async () => {
    const draft = await startingDraft(runtime, [{ ...session, channel: '02' }]);
    expect(draft).toMatchObject({ gaugeSerial: '', gaugeCalibratedOn: '' });
  });

  test('does not prefill a draft that includes another device', async () => {
    const draft = await startingDraft(runtime, [session, { ...session, deviceId: 'second-gauge' }]);
    expect(draft).toMatchObject({ gaugeSerial: '', gaugeCalibratedOn: '' });
  });
});

test('a saved report keeps its copy of the logo when the default logo is removed', async () => {
  await saveLogo(runtime, IMAGE_URI);
  const session = await harness.storeSession(VALUES);
  await saveReport(runtime, await createReport([session]));

  await saveLogo(runtime, null);

  const [report] = await runtime.reports.ofSession(session.id);
  expect(await loadLogo(runtime, report.logoPath)).toBe(IMAGE_URI);
});

describe('deleteSession', () => {
  let unaffectedReport;

  beforeEach(async () => {
    await saveLogo(runtime, IMAGE_URI);
    const keptSession = await harness.storeSession(VALUES, { id: 'kept' });
    const deletedSession = await harness.storeSession(VALUES, { id: 'deleted' });
    unaffectedReport = await createReport([keptSession]);
    await saveReport(runtime, unaffectedReport);
    await saveReport(
      runtime,
      await createReport([keptSession, deletedSession], { photo: IMAGE_URI, signature: IMAGE_URI }),
    );
    await deleteSession(runtime, 'deleted');
  });

  test('deletes the samples of that session only', async () => {
    expect(await harness.getStoredSamples()).toMatchObject([{ session_id: 'kept' }, { session_id: 'kept' }]);
  });

  test('deletes the rows of a report shared with another session', () => {
    expect(harness.sqlite.database.all('SELECT id FROM reports')).toEqual([{ id: unaffectedReport.id }]);
    expect(harness.sqlite.database.all('SELECT report_id FROM report_sessions')).toEqual([
      { report_id: unaffectedReport.id },
    ]);
  });

  test('deletes the files of that report and the cached exports', async () => {
    expect(await harness.documents.list('reports')).toEqual([unaffectedReport.id]);
    expect(harness.cache.files.size).toBe(0);
  });

  test('keeps the default logo', async () => {
    expect(await loadLogo(runtime, runtime.settings.current.logoPath)).toBe(IMAGE_URI);
  });
});
