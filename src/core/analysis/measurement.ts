import { NO_ANGLE, Series } from '../recording/Series';
import type { Exclusions, Session, Summary } from '../session';
import { inSlices, type Breather } from '../slices';
import { coverageOf } from './coverage';
import { exclusionTest, hasExclusions } from './exclusions';
import { analyseRunout, offsetOf, type Runout } from './runout';

/** A session's samples, parted by its exclusions, with what they show. */
export interface Measurement {
  all: Series;
  included: Series;
  excluded: Series;
  runout: Runout;
}

export interface MeasuredSession {
  session: Session;
  measurement: Measurement;
}

export async function measure(all: Series, exclusions: Exclusions, breathe: Breather): Promise<Measurement> {
  const excluded = new Series();
  const included = hasExclusions(exclusions) ? new Series(all.length) : all;
  if (included !== all) {
    const isExcluded = exclusionTest(exclusions);
    const { index, angleDeg } = all.columns;
    await inSlices(all.length, breathe, (from, to) => {
      for (let at = from; at < to; at++) (isExcluded(index[at], angleDeg[at]) ? excluded : included).addFrom(all, at);
    });
  }
  return { all, included, excluded, runout: analyseRunout(included.degrees.list()) };
}

export function summarise(all: Series, included = all): Summary {
  const degrees = included.degrees.list();
  const coverage = coverageOf(degrees);
  const offset = offsetOf(degrees, coverage);
  const firstAngle = all.degrees.size > 0 ? all.columns.angleDeg.find((deg) => deg !== NO_ANGLE) : null;
  return {
    sampleCount: all.length,
    angleStartDeg: firstAngle ?? null,
    includedCount: included.length,
    ...(included.statistics ?? { max: null, min: null, avg: null, tir: null }),
    coveredDeg: degrees.length > 0 ? coverage.coveredDeg : null,
    eccentricity: offset?.eccentricity ?? null,
    highSpotDeg: offset?.highSpotDeg ?? null,
  };
}
