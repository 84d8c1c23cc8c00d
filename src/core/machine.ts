import { Limits } from '../constants/Limits';
import { isCrankSession, isDemo, type CrankSession, type Session, type Stage } from './session';
import { fold } from './text';
import { fromMm, toMm, type Display, type Unit } from './units';

export interface MeasuringPoint {
  key: string;
  name: string;
  /** Oldest first. */
  sessions: Session[];
}

const STAGE_ORDER: (Stage | null)[] = ['as-found', 'as-left', null];

const oldestFirst = <T extends Session>(sessions: T[]) =>
  [...sessions].sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));

/** A machine's points in the order in which they were first measured. */
export function measuringPoints(sessions: Session[]): MeasuringPoint[] {
  const points = new Map<string, MeasuringPoint>();
  for (const session of oldestFirst(sessions)) {
    if (isCrankSession(session)) continue;
    const key = fold(session.point);
    const point = points.get(key) ?? { key, name: session.point || 'Unnamed point', sessions: [] };
    point.sessions.push(session);
    points.set(key, point);
  }
  return [...points.values()];
}

/** Demo runs count only at a point that has no real one. */
export const preferReal = (sessions: Session[]) =>
  sessions.every(isDemo) ? sessions : sessions.filter((session) => !isDemo(session));

/** The latest run of each stage of a point. */
export const standingRuns = ({ sessions }: MeasuringPoint) =>
  STAGE_ORDER.flatMap((stage) => preferReal(sessions).findLast((session) => session.stage === stage) ?? []);

/** Point by point, each from its oldest run; then the crankshaft sheets. */
export const reportOrder = (sessions: Session[]) => [
  ...measuringPoints(sessions).flatMap((point) => point.sessions),
  ...oldestFirst(sessions.filter(isCrankSession)),
];

/** The point that followed this one last time or, on a first pass, this one counted on. */
export function nextPointName(session: Session, machineSessions: Session[]) {
  const points = measuringPoints(machineSessions).filter(({ key }) => key !== '');
  const at = points.findIndex(({ key }) => key === fold(session.point));
  if (at >= 0 && at + 1 < points.length) return points[at + 1].name;
  const name = session.point || 'Point';
  if (!/\d$/.test(name)) return `${name} 2`;
  return name.replace(/\d{1,9}$/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
}

/** The last finished sheet of the same engine before this one. */
export const previousSheet = (session: CrankSession, machineSessions: Session[]) =>
  oldestFirst(machineSessions.filter(isCrankSession)).findLast(
    (other) =>
      other.startedAt < session.startedAt &&
      other.state === 'complete' &&
      isDemo(other) === isDemo(session) &&
      other.sheet.readings.length === session.sheet.readings.length,
  ) ?? null;

/** One way to show sessions side by side: the latest one's unit, with digits enough for the finest of them. */
export function commonDisplay(
  sessions: Session[],
  unit: Unit = oldestFirst(sessions)[sessions.length - 1].unit,
): Display {
  const finestMm = Math.min(...sessions.map((session) => toMm(10 ** -session.decimals, session.unit)));
  const decimals = Math.ceil(-Math.log10(fromMm(finestMm, unit)) - 1e-9);
  return { unit, decimals: Math.min(Limits.decimals, Math.max(0, decimals)) };
}
