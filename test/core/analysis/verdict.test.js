import { range } from 'd3-array';
import * as fc from 'fast-check';
import { verdictOf } from '../../../src/core/analysis/verdict';
import { steppedAngle } from '../../../src/core/angles';
import { toMm } from '../../../src/core/units';
import { createMeasuredSession, createShaftPoints, listAngles } from '../../support/fixtures';

const sizeLimits = { lowerMm: 24.99, upperMm: 25.01 };

async function getVerdict(points, overrides) {
  const { session } = await createMeasuredSession(points, overrides);
  return verdictOf(session);
}

test('a session with no samples has no verdict', async () => {
  expect(await getVerdict([])).toBeNull();
});

test.each([
  [0, 'pass'],
  [1, 'fail'],
])('a TIR that exceeds the threshold by %i in the fifth decimal gives "%s"', async (excess, expectedOutcome) => {
  const caseArbitrary = fc.record({
    min: fc.integer({ min: -1e7, max: 1e7 }),
    threshold: fc.integer({ min: 1, max: 1e5 }),
    unit: fc.constantFrom('mm', 'in'),
  });
  await fc.assert(
    fc.asyncProperty(caseArbitrary, async ({ min, threshold, unit }) => {
      const convertToMm = (scaledValue) => toMm(scaledValue / 1e5, unit);
      const values = [convertToMm(min), convertToMm(min + threshold + excess)];
      const verdict = await getVerdict(values, { thresholdMm: convertToMm(threshold) });
      expect(verdict.outcome).toBe(expectedOutcome);
    }),
  );
});

test.each([
  ['one sample', [10], {}, ['One reading only']],
  ['a half turn', listAngles(10, 300, 490), {}, ['Part of a turn: 180° covered']],
  ['gaps of 45°', listAngles(45), {}, []],
  ['seven equal steps', range(7).map((index) => steppedAngle(index, 7)), {}, []],
  [
    'an undersampled turn',
    [0, 100, 200, 300],
    { maxStepDeg: 100 },
    ['Part of a turn: 0° covered', expect.stringMatching(/too fast/)],
  ],
  ['three of four steps', [0, 90, 180], { steps: 4 }, ['Part of a turn: 180° covered']],
  ['missed time in a full turn', listAngles(10), { missedMs: 4000 }, []],
  ['a dropout', listAngles(10), { endReason: 'dropout' }, [expect.stringMatching(/Cut off/)]],
])('the caveats are correct for %s', async (_description, angles, overrides, expectedCaveats) => {
  const verdict = await getVerdict(createShaftPoints(angles), overrides);
  expect(verdict.caveats).toEqual(expectedCaveats);
});

test('equal readings above the upper size limit fail although TIR is 0', async () => {
  const verdict = await getVerdict(Array(20).fill(25.1), { sizeLimits });
  expect(verdict.outcome).toBe('fail');
});

test('readings equal to the size limits pass although TIR exceeds thresholdMm', async () => {
  const verdict = await getVerdict([24.99, 25.01], { sizeLimits, thresholdMm: 0.001 });
  expect(verdict.outcome).toBe('pass');
});
