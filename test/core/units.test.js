import * as fc from 'fast-check';
import { limitText, readingText, tirText } from '../../src/core/describe/figures';
import { formatExact, formatLength, toMm } from '../../src/core/units';
import { createMeasuredSession, createSetup } from '../support/fixtures';

test.each([
  [0.0125, 'mm', 3, '0.013'],
  [0.0135, 'mm', 3, '0.014'],
  [-0.0125, 'mm', 3, '-0.013'],
  [1.005, 'mm', 2, '1.01'],
  [-0.0004, 'mm', 3, '0.000'],
  [-0.4, 'mm', 0, '0'],
  [25.4, 'in', 3, '1.000'],
  [0.0127, 'in', 3, '0.001'],
])('formatLength formats %f mm in %s with %i decimals as %s', (mm, unit, decimals, expectedText) => {
  expect(formatLength(mm, { unit, decimals })).toBe(expectedText);
});

test('formatExact round-trips any length through plain decimal notation', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e10, max: 1e10 }), fc.constantFrom('mm', 'in'), (nm, unit) => {
      const text = formatExact(nm / 1e6, { unit, decimals: 0 });
      expect(text).toMatch(/^-?\d+(\.\d+)?$/);
      expect(toMm(Number(text), unit)).toBe(nm / 1e6);
    }),
  );
});

test.each([
  [0.0304, 0.03, '0.0304', '0.030 mm'],
  [0.030001, 0.03, '0.030001', '0.030 mm'],
  [0.0296, 0.03, '0.030', '0.030 mm'],
  [0.0125, 0.0125, '0.0125', '0.0125 mm'],
])('TIR %f and threshold %f are formatted as %s and %s', async (tir, thresholdMm, expectedTir, expectedLimit) => {
  const { session } = await createMeasuredSession([0, tir], { thresholdMm });
  expect(tirText(session)).toBe(expectedTir);
  expect(limitText(session)).toBe(expectedLimit);
});

test('a reading above the upper size limit is not rounded onto the limit', () => {
  const setup = createSetup({ sizeLimits: { lowerMm: 24.99, upperMm: 25.01 } });
  expect(readingText(25.0102, setup)).toBe('25.0102');
});
