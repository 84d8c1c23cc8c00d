import * as fc from 'fast-check';
import { minimumZone } from '../../../src/core/analysis/minimumZone';
import { analyseRunout } from '../../../src/core/analysis/runout';
import { stepDeg, toRadians } from '../../../src/core/angles';
import { runoutFinding } from '../../../src/core/describe/findings';
import { createSeries, createShaftPoints, listAngles } from '../../support/fixtures';

const analysePoints = (points) => analyseRunout(createSeries(points).degrees.list());
const createLengthArbitrary = (minUm, maxUm) => fc.integer({ min: minUm, max: maxUm }).map((um) => um / 1000);

const angleArbitrary = fc.integer({ min: 0, max: 359 });

/** The angles of one turn with non-uniform steps of 1° to 45°. */
const anglesArbitrary = fc
  .array(fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 45 })), { minLength: 8, maxLength: 60 })
  .map((steps) => {
    const angles = [];
    for (let deg = 0; deg < 360; deg += steps[angles.length % steps.length]) angles.push(deg);
    return angles;
  });

const pointsArbitrary = anglesArbitrary.chain((angles) =>
  fc.tuple(...angles.map((deg) => fc.tuple(createLengthArbitrary(-200, 200), fc.constant(deg)))),
);

function expectSameMagnitudes(actual, expected) {
  expect(actual.offset.eccentricity).toBeCloseTo(expected.offset.eccentricity, 5);
  expect(actual.form.ovality).toBeCloseTo(expected.form.ovality, 5);
  expect(actual.form.roundnessLs).toBeCloseTo(expected.form.roundnessLs, 5);
  expect(actual.form.roundnessMz).toBeCloseTo(expected.form.roundnessMz, 5);
}

/** Evaluates every centre (a, b) at which two pairs of points have equal residuals. The optimum is among them. */
function findMinimumZoneByBruteForce(points) {
  const rows = points.map(({ deg, residual }) => ({
    cos: Math.cos(toRadians(deg)),
    sin: Math.sin(toRadians(deg)),
    residual,
  }));
  const differences = rows.flatMap((row, index) =>
    rows.slice(0, index).map((other) => ({
      cos: row.cos - other.cos,
      sin: row.sin - other.sin,
      residual: row.residual - other.residual,
    })),
  );
  let minWidth = Infinity;
  for (const first of differences) {
    for (const second of differences) {
      const determinant = first.cos * second.sin - second.cos * first.sin;
      if (Math.abs(determinant) < 1e-12) continue;
      const a = (first.residual * second.sin - second.residual * first.sin) / determinant;
      const b = (first.cos * second.residual - second.cos * first.residual) / determinant;
      const errors = rows.map(({ cos, sin, residual }) => residual - a * cos - b * sin);
      minWidth = Math.min(minWidth, Math.max(...errors) - Math.min(...errors));
    }
  }
  return minWidth;
}

test('the fit recovers a known eccentricity and ovality from non-uniform angles', () => {
  const shaftArbitrary = fc.record({
    eccentricity: createLengthArbitrary(2, 500),
    highSpotDeg: angleArbitrary,
    ovality: createLengthArbitrary(0, 500),
  });
  fc.assert(
    fc.property(anglesArbitrary, shaftArbitrary, (angles, shaft) => {
      const { offset, form } = analysePoints(createShaftPoints(angles, shaft));
      expect(offset.eccentricity).toBeCloseTo(shaft.eccentricity, 5);
      expect(offset.highSpotDeg).toBe(shaft.highSpotDeg);
      expect(form.ovality).toBeCloseTo(shaft.ovality, 5);
    }),
  );
});

test('rotating all angles changes only the high spot', () => {
  fc.assert(
    fc.property(pointsArbitrary, angleArbitrary, (points, rotationDeg) => {
      const original = analysePoints(points);
      fc.pre(original.offset.eccentricity > 0);
      const rotated = analysePoints(points.map(([mm, deg]) => [mm, (deg + rotationDeg) % 360]));
      const highSpotErrorDeg = stepDeg(original.offset.highSpotDeg + rotationDeg, rotated.offset.highSpotDeg);
      expectSameMagnitudes(rotated, original);
      expect(Math.abs(highSpotErrorDeg)).toBeLessThanOrEqual(1);
    }),
  );
});

test('adding a constant to all values changes no result', () => {
  fc.assert(
    fc.property(pointsArbitrary, createLengthArbitrary(-9e6, 9e6), (points, offsetMm) => {
      const shiftedPoints = points.map(([mm, deg]) => [mm + offsetMm, deg]);
      expectSameMagnitudes(analysePoints(shiftedPoints), analysePoints(points));
    }),
  );
});

test('minimumZone never exceeds the least-squares roundness', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const zoneWidth = minimumZone(points.map(([residual, deg]) => ({ deg, residual })));
      expect(zoneWidth).toBeLessThanOrEqual(analysePoints(points).form.roundnessLs + 1e-6);
    }),
  );
});

test('minimumZone matches a brute-force search', () => {
  // Multiples of 45° and small residuals produce the ties on which an exchange algorithm can cycle.
  const pointArbitrary = fc.record({
    deg: fc.oneof(angleArbitrary, fc.constantFrom(...listAngles(45))),
    residual: fc.oneof(createLengthArbitrary(-99, 99), createLengthArbitrary(-1, 1)),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(pointArbitrary, { minLength: 4, maxLength: 10, selector: ({ deg }) => deg }),
      (points) => {
        const sortedPoints = points.toSorted((left, right) => left.deg - right.deg);
        expect(minimumZone(sortedPoints)).toBeCloseTo(findMinimumZoneByBruteForce(sortedPoints), 7);
      },
    ),
  );
});

test('dense sampling of one sector does not add eccentricity to a three-lobed profile', () => {
  const angles = [...listAngles(1, 0, 30), ...listAngles(10, 30)];
  const points = angles.map((deg) => [0.05 * Math.cos(toRadians(3 * deg)), deg]);
  expect(analysePoints(points).offset.eccentricity).toBeLessThan(0.0002);
});

test.each([
  ['Mostly off centre: 0.025 mm towards 40°.', createShaftPoints(listAngles(5))],
  ['Mostly oval: 0.080 mm on the dial.', createShaftPoints(listAngles(5), { ovality: 0.08 })],
  ['Mostly irregular', listAngles(5).map((deg) => [deg === 90 ? 0.1 : 0, deg])],
  ['No eccentricity or ovality shows', createShaftPoints(listAngles(5), { eccentricity: 0 })],
  ['Off centre by 0.025 mm towards 40°. Ovality and roundness need', createShaftPoints(listAngles(90))],
  ['Too little of the turn', createShaftPoints(listAngles(120))],
  ['it has a gap of 46°', createShaftPoints(listAngles(1, 0, 315))],
  ['No angle data', [0.1, 0.2]],
])('runoutFinding reports "%s"', (expectedText, points) => {
  expect(runoutFinding(analysePoints(points), { unit: 'mm', decimals: 3 })).toContain(expectedText);
});
