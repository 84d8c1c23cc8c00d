import { capabilityOf } from '../../../src/core/analysis/sizeLimits';
import { createSeries } from '../../support/fixtures';

const getCapability = (values) => capabilityOf(createSeries(values), { lowerMm: 24.99, upperMm: 25.01 });

test('s, Pp and Ppk match their formulas', () => {
  expect(getCapability([25, 25.002, 25.004])).toMatchObject({
    s: 0.002,
    pp: expect.closeTo(0.02 / 0.012, 9),
    ppk: expect.closeTo(0.008 / 0.006, 9),
  });
});

test('Pp and Ppk are null when s is 0', () => {
  expect(getCapability([25.1, 25.1])).toMatchObject({ s: 0, pp: null, ppk: null });
});

test('only readings strictly outside the limits are counted as low or high', () => {
  expect(getCapability([24.989, 24.99, 25.01, 25.011, 25.1])).toMatchObject({ low: 1, high: 2 });
});

test('s has nine correct digits for 1,001 readings near 1000 mm', () => {
  const values = [1000.002, ...Array(500).fill(1000.001), ...Array(500).fill(1000.003)];
  expect(getCapability(values).s / 0.001).toBeCloseTo(1, 10);
});
