import { exportCsv } from '../../../src/services/workflows/exports';
import { createMeasuredSession, createSheet, ignoreProgress } from '../../support/fixtures';
import { createHarness } from '../../support/Harness';

async function exportDataRows(points, overrides) {
  const harness = await createHarness();
  const { path } = await exportCsv(harness.runtime, await createMeasuredSession(points, overrides), ignoreProgress);
  return harness.cache.readText(path).split('\r\n').slice(1, -1);
}

test('values have full precision in the session unit', async () => {
  const rows = await exportDataRows(
    [
      [25.4, 47],
      [-0.000001, 48],
    ],
    { unit: 'in', decimals: 1 },
  );
  expect(rows).toEqual(['0,0,1.0,in,47,timer', '1,100,-0.00000004,in,48,timer']);
});

test('angle_deg is empty for a sample without an angle', async () => {
  expect(await exportDataRows([0.01])).toEqual(['0,0,0.010,mm,,timer']);
});

test('excluded samples are omitted', async () => {
  const rows = await exportDataRows([1, 9, 2], { exclusions: { indexes: [1], arcs: [] } });
  expect(rows).toEqual(['0,0,1.000,mm,,timer', '2,200,2.000,mm,,timer']);
});

test('a session of several batches is exported completely', async () => {
  const rows = await exportDataRows(Array(30_001).fill(1));
  expect(rows).toHaveLength(30_001);
  expect(rows.at(-1)).toBe('30000,3000000,1.000,mm,,timer');
});

test('a crankshaft sheet has one row per crank', async () => {
  const sheet = createSheet([
    [0, 0.02, 0.03, 0.01, 0.01],
    [0, 0.01],
  ]);
  expect(await exportDataRows([], { sheet })).toEqual([
    '1,0.000,0.020,0.030,0.010,0.010,0.025,0.010,0.010,0.005,mm,within,',
    '2,0.000,0.010,,,,,,,,mm,unfinished,',
  ]);
});
