import { range } from 'd3-array';
import { measure, summarise } from '../../src/core/analysis/measurement';
import { toRadians } from '../../src/core/angles';
import { blankSetupForm, checkSetup } from '../../src/core/forms/setupForm';
import { Series } from '../../src/core/recording/Series';
import { newSession, TYPED_ORIGIN } from '../../src/core/session';
import { DEFAULT_SETTINGS } from '../../src/core/settings';
import { snap } from '../../src/core/units';

export const MARKUP_INJECTION = '<img src=x onerror=alert(1)> ../$&';

export async function ignoreProgress() {}

export function formatLine(value, angleDeg = 0, trigger = 0, unit = 'MM') {
  const signedValue = (value < 0 ? '' : '+') + value.toFixed(5);
  return `V,${signedValue},${unit},A,${String(angleDeg).padStart(3, '0')},T,${trigger}\n`;
}

export const formatTriggerLine = (value, angleDeg) => formatLine(value, angleDeg, 1);

export const splitIntoChunks = (text, chunkSize) =>
  range(0, text.length, chunkSize).map((offset) => text.slice(offset, offset + chunkSize));

export function createSetup(overrides) {
  const form = { ...blankSetupForm(DEFAULT_SETTINGS), name: 'Drive end', autoStopTurn: false };
  return { ...checkSetup(form).value, ...overrides };
}

export function createSession(overrides) {
  return { ...newSession('session', createSetup(), TYPED_ORIGIN, new Date(2027, 0, 7, 9, 30)), ...overrides };
}

/** Each element of `points` is a value in mm or a `[value, angleDeg]` pair. */
export function createSeries(points) {
  const series = new Series();
  points.forEach((point, index) => {
    const [value, angleDeg] = Array.isArray(point) ? point : [point, null];
    series.add({ index, tMs: index * 100, value: snap(value), angleDeg, trigger: 'timer' });
  });
  return series;
}

export async function createMeasuredSession(points, overrides) {
  const session = createSession({ state: 'complete', ...overrides });
  const measurement = await measure(createSeries(points), session.exclusions, ignoreProgress);
  return { session: { ...session, ...summarise(measurement.all, measurement.included) }, measurement };
}

/** `endDeg` is exclusive. The angles wrap at 360. */
export const listAngles = (stepDeg, startDeg = 0, endDeg = 360) =>
  range(startDeg, endDeg, stepDeg).map((angleDeg) => angleDeg % 360);

/** Returns the `[value, angleDeg]` pairs of a shaft with the given form errors. */
export function createShaftPoints(angles, { eccentricity = 0.025, highSpotDeg = 40, ovality = 0 } = {}) {
  return angles.map((angleDeg) => {
    const firstHarmonic = eccentricity * Math.cos(toRadians(angleDeg - highSpotDeg));
    const secondHarmonic = (ovality / 2) * Math.cos(toRadians(2 * angleDeg - 70));
    return [firstHarmonic + secondHarmonic, angleDeg];
  });
}

/** `valuesByCrank` holds the values of each crank in measurement order. */
export function createSheet(valuesByCrank, overrides) {
  return {
    limits: { vPlus: 0.05, vMinus: 0.05, hPlus: 0.05, hMinus: 0.05 },
    overrides: [],
    allowanceMm: 0.03,
    openingReads: 'plus',
    firstSide: 'port',
    conditions: { runningHours: '', engine: null, draught: '' },
    readings: valuesByCrank.map((values) => values.map((value) => ({ value, trigger: 'device' }))),
    ...overrides,
  };
}
