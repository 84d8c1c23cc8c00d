import { cumsum, range } from 'd3-array';
import * as fc from 'fast-check';
import { linePlot, lineView, sampleOnLine } from '../../../src/core/plot/linePlot';
import { BLOCK_PX, thin } from '../../../src/core/plot/thinning';
import { lengthTicks, timeTicks } from '../../../src/core/plot/ticks';
import { moveViewport, spanOf } from '../../../src/core/plot/viewport';
import { createSeries, createShaftPoints, listAngles } from '../../support/fixtures';

function createPlotSpec(points) {
  return {
    included: createSeries(points),
    width: 340,
    height: 200,
    unit: 'mm',
    sizeLimits: null,
    xColumn: 'tMs',
    zoom: null,
  };
}

describe('downsampling', () => {
  const WIDTH_PX = 50;
  const sampleArbitrary = fc.record({
    xStep: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(400)),
    value: fc.integer({ min: -999, max: 999 }),
  });
  const inputArbitrary = fc
    .tuple(
      fc.array(sampleArbitrary, { minLength: 1, maxLength: 600, size: 'max' }),
      fc.nat(5000),
      fc.integer({ min: 1, max: 40_000 }),
    )
    .map(([samples, min, span]) => ({
      xs: cumsum(samples, ({ xStep }) => xStep),
      values: samples.map(({ value }) => value),
      xRange: { min, max: min + span },
    }));

  test('each visible sample is bounded by kept samples within BLOCK_PX of it', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ xs, values, xRange }) => {
        const isVisible = (index) => xs[index] >= xRange.min && xs[index] <= xRange.max;
        const keptIndexes = thin(createSeries(values), xs, xRange, WIDTH_PX).filter(isVisible);
        const maxDistance = (spanOf(xRange) / WIDTH_PX) * BLOCK_PX + 1e-6;
        const isUnbounded = (index) => {
          const neighbours = keptIndexes
            .filter((kept) => Math.abs(xs[kept] - xs[index]) <= maxDistance)
            .map((kept) => values[kept]);
          return values[index] > Math.max(...neighbours) || values[index] < Math.min(...neighbours);
        };
        expect(range(values.length).filter(isVisible).filter(isUnbounded)).toEqual([]);
      }),
    );
  });

  test('the kept indexes are strictly increasing', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ xs, values, xRange }) => {
        const keptIndexes = thin(createSeries(values), xs, xRange, WIDTH_PX);
        expect(keptIndexes).toEqual([...new Set(keptIndexes)].sort((left, right) => left - right));
      }),
    );
  });
});

test('the size of the drawing is bounded for 100,000 samples', () => {
  const drawing = linePlot(createPlotSpec(range(100_000).map(Math.sin)));
  expect(JSON.stringify(drawing).length).toBeLessThan(12_000);
});

test.each([
  ['one sample', [0]],
  ['equal samples', Array(12).fill(9999.5)],
])('all coordinates are finite for %s', (_description, values) => {
  expect(JSON.stringify(linePlot(createPlotSpec(values)))).not.toMatch(/NaN|Infinity|null/);
});

test('sampleOnLine returns the sample nearest to the touch point', () => {
  const spec = createPlotSpec([0, 0.05, 0.01]);
  expect(sampleOnLine(spec, lineView(spec).place(100, 0.049)).index).toBe(1);
});

test('zooming in keeps the focal point at the same screen position', () => {
  const view = lineView(createPlotSpec(createShaftPoints(listAngles(2))));
  const normaliseValue = (value, axisRange) => (value - axisRange.min) / spanOf(axisRange);
  fc.assert(
    fc.property(
      fc.nat(17_000),
      fc.integer({ min: -24, max: 24 }),
      fc.integer({ min: 2, max: 500 }),
      (tMs, um, scale) => {
        const mm = um / 1000;
        const [x, y] = view.place(tMs, mm);
        const zoomed = moveViewport(view, { scale, shiftX: x * (1 - scale), shiftY: y * (1 - scale) }, null);
        expect(spanOf(zoomed.x)).toBeLessThan(spanOf(view.whole.x));
        expect(normaliseValue(tMs, zoomed.x)).toBeCloseTo(normaliseValue(tMs, view.whole.x), 6);
        expect(normaliseValue(mm, zoomed.y)).toBeCloseTo(normaliseValue(mm, view.whole.y), 6);
      },
    ),
  );
});

test('length ticks are round numbers in the display unit', () => {
  const ticks = lengthTicks({ min: -0.03, max: 0.06 }, 'in', 4);
  expect(ticks.map(({ text }) => text)).toEqual(['-0.001', '0.000', '0.001', '0.002']);
});

test('time ticks use clock format for a one-hour range', () => {
  const ticks = timeTicks({ min: 0, max: 3_600_000 }, 2);
  expect(ticks.map(({ text }) => text)).toEqual(['0:00', '30:00', '1:00:00']);
});
