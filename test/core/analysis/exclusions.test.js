import { exclusionFinding } from '../../../src/core/describe/findings';
import { createMeasuredSession, createShaftPoints, listAngles } from '../../support/fixtures';

const KEYWAY_ANGLES = [350, 0, 10];

function createKeywaySession() {
  const points = createShaftPoints(listAngles(10), { highSpotDeg: 90 }).map(([mm, deg]) => [
    KEYWAY_ANGLES.includes(deg) ? -2 : mm,
    deg,
  ]);
  return createMeasuredSession(points, { exclusions: { indexes: [5], arcs: [{ fromDeg: 345, toDeg: 10 }] } });
}

test('the summary omits excluded indexes and an excluded arc that spans 0°', async () => {
  const { session } = await createKeywaySession();
  expect(session).toMatchObject({ sampleCount: 36, includedCount: 32, tir: 0.05, eccentricity: 0.025 });
});

test('exclusionFinding lists the exclusions and the TIR of all samples', async () => {
  expect(exclusionFinding(await createKeywaySession())).toBe(
    '4 readings of 36 excluded (345° to 10°, no. 6). With all included, TIR is 2.025 mm.',
  );
});
