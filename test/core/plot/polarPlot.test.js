import { range } from 'd3-array';
import { polarPlot, sampleOnPolar } from '../../../src/core/plot/polarPlot';
import { createMeasuredSession, createShaftPoints, listAngles } from '../../support/fixtures';

async function createPlotSpec(points, sessionOverrides) {
  return { ...(await createMeasuredSession(points, sessionOverrides)), width: 320, intervalDeg: 30 };
}

const getPathData = (spec, shapeId) => polarPlot(spec).shapes.find(({ id }) => id === shapeId).d;
const countSubpaths = (pathData) => pathData.split('M').length - 1;

test('the trace is a closed path for a full turn', async () => {
  const spec = await createPlotSpec(createShaftPoints(listAngles(90)));
  expect(getPathData(spec, 'polar-trace')).toMatch(/Z$/);
});

test('the trace has no segment across an unmeasured arc', async () => {
  const spec = await createPlotSpec(createShaftPoints([0, 30, 60, 90, 120, 150, 180]));
  expect(countSubpaths(getPathData(spec, 'polar-trace'))).toBe(6);
});

test('the trace has no segment across an excluded arc', async () => {
  const exclusions = { indexes: [], arcs: [{ fromDeg: 85, toDeg: 95 }] };
  const spec = await createPlotSpec(createShaftPoints(listAngles(10)), { exclusions });
  expect(countSubpaths(getPathData(spec, 'polar-trace'))).toBe(34);
});

test.each([10, 30, 45, 90])('the grid has one radial line per %i°', async (intervalDeg) => {
  const spec = await createPlotSpec(createShaftPoints([0]));
  expect(countSubpaths(getPathData({ ...spec, intervalDeg }, 'spokes'))).toBe(360 / intervalDeg);
});

test('the size of the drawing is bounded for 100,000 samples', async () => {
  const spec = await createPlotSpec(range(100_000).map((index) => [Math.sin(index), index % 360]));
  expect(JSON.stringify(polarPlot(spec)).length).toBeLessThan(30_000);
});

test.each([
  ['one sample', [[0, 10]]],
  ['equal samples', listAngles(30).map((deg) => [9999.5, deg])],
])('all coordinates are finite for %s', async (_description, points) => {
  expect(JSON.stringify(polarPlot(await createPlotSpec(points)))).not.toMatch(/NaN|Infinity|null/);
});

test('sampleOnPolar returns the sample nearest to the touch point', async () => {
  const spec = await createPlotSpec(createShaftPoints(listAngles(90)));
  expect(sampleOnPolar(spec, [270, 160]).angleDeg).toBe(90);
});
