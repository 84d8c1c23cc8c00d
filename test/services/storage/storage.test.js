import { range } from 'd3-array';
import * as fc from 'fast-check';
import { TRIGGERS } from '../../../src/core/session';
import { migrate, MIGRATIONS } from '../../../src/services/storage/migrations';
import { createSeries, createSession, createSheet, ignoreProgress } from '../../support/fixtures';
import { createHarness } from '../../support/Harness';

let harness;
let sessions;

beforeEach(async () => {
  harness = await createHarness();
  sessions = harness.runtime.sessions;
});

describe('round trip', () => {
  const lengthArbitrary = fc.integer({ min: -1e10, max: 1e10 }).map((nm) => nm / 1e6);

  test('a session is read back unchanged', async () => {
    const fieldsArbitrary = fc.record({
      name: fc.string({ unit: 'grapheme' }),
      unit: fc.constantFrom('mm', 'in'),
      thresholdMm: lengthArbitrary,
    });
    await fc.assert(
      fc.asyncProperty(fieldsArbitrary, async (fields) => {
        const session = createSession({
          ...fields,
          machineId: "'); DROP TABLE samples;--",
          sheet: createSheet([[0.1]]),
        });
        await sessions.save(session);
        expect(await sessions.get(session.id)).toEqual(session);
      }),
    );
  });

  test('samples are read back unchanged', async () => {
    const sampleArbitrary = fc.record({
      tMs: fc.nat(),
      value: lengthArbitrary,
      angleDeg: fc.option(fc.nat(359)),
      trigger: fc.constantFrom(...TRIGGERS),
    });
    const session = createSession();
    await fc.assert(
      fc.asyncProperty(fc.array(sampleArbitrary), async (samplesWithoutIndex) => {
        const samples = samplesWithoutIndex.map((sample, index) => ({ ...sample, index }));
        await sessions.save(session, { from: 0, samples });
        const series = await sessions.series(session.id, ignoreProgress);
        expect(series.slice(0, series.length)).toEqual(samples);
      }),
    );
  });
});

describe('a session of several batches', () => {
  const values = range(30_001).map(Math.sin);

  test('loads completely', async () => {
    const { id } = await harness.storeSession(values);
    const { length, last, statistics } = createSeries(values);
    expect(await sessions.series(id, ignoreProgress)).toMatchObject({ length, last, statistics });
  });

  test('reports progress while it loads', async () => {
    const { id } = await harness.storeSession(values);
    const onProgress = jest.fn(ignoreProgress);
    await sessions.series(id, onProgress);
    expect(onProgress).toHaveBeenCalledWith(expect.any(Number));
  });
});

describe('queries', () => {
  beforeEach(async () => {
    for (const [index, machineId] of ['pump-07 ', 'PUMP-07', 'MÜLLER 5%', ''].entries()) {
      await harness.storeSession([0], { id: String(index), machineId, startedAt: `2027-01-1${index}` });
    }
  });

  test.each([
    ['', ['3', '2', '1', '0']],
    [' Drive  pump', ['1', '0']],
    ['müller', ['2']],
    ['%', ['2']],
    ['_', []],
  ])('the search %j returns the ids %j', async (search, expectedIds) => {
    const matches = await harness.listSessions(search);
    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('ofMachine ignores case and surrounding whitespace', async () => {
    expect(await sessions.ofMachine(' Pump-07')).toHaveLength(2);
  });

  test('ofMachine returns nothing for an empty machine ID', async () => {
    expect(await sessions.ofMachine('')).toEqual([]);
  });
});

test('concurrent settings updates are all persisted', async () => {
  const { settings } = harness.runtime;
  await Promise.all([settings.update({ unit: 'in' }), settings.update({ locationInReports: false })]);
  const restarted = await harness.restartApp();
  expect(restarted.runtime.settings.current).toMatchObject({ unit: 'in', locationInReports: false });
});

describe('migrations', () => {
  const ADD_COLUMN = 'ALTER TABLE sessions ADD COLUMN extra TEXT';

  test('a migration that fails is rolled back', async () => {
    const migrations = [...MIGRATIONS, `${ADD_COLUMN}; INVALID SQL`];
    await expect(migrate(harness.runtime.database, migrations)).rejects.toThrow(/syntax/);
    expect(() => harness.sqlite.database.all('SELECT extra FROM sessions')).toThrow(/no such column/);
  });

  test('a database with a newer user_version is not opened', async () => {
    await migrate(harness.runtime.database, [...MIGRATIONS, ADD_COLUMN]);
    await expect(harness.restartApp()).rejects.toThrow(/newer Runtrue/);
  });
});
