import { Limits } from '../constants/Limits';
import { getPointName, isCrankSession, isDemo, type CrankSession, type Session, type Stage } from './session';
import { fold } from './text';
import { fromMm, toMm, type Display, type Unit } from './units';

export interface MeasuringPoint {
  key: string;
  name: string;
  /** Oldest first. */
  sessions: Session[];
}

const oldestFirst = <T extends Session>(sessions: T[]) =>
  [...sessions].sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));

/** Groups `sessions` by `point`, or by `name` where `point` is empty, in order of first measurement. */
export function groupSessionsByPoint(sessions: Session[]): MeasuringPoint[] {
  const points = new Map<string, MeasuringPoint>();
  for (const session of oldestFirst(sessions)) {
    if (isCrankSession(session)) continue;
    const name = getPointName(session);
    const key = fold(name);
    const point = points.get(key) ?? { key, name, sessions: [] };
    point.sessions.push(session);
    points.set(key, point);
  }
  return [...points.values()];
}

/** Demo runs count only at a point that has no real one. */
export const preferReal = (sessions: Session[]) =>
  sessions.every(isDemo) ? sessions : sessions.filter((session) => !isDemo(session));

/** Returns the latest session of each stage. An as-left session older than the latest as-found one is omitted. */
export function getLatestSessions(point: MeasuringPoint): Session[] {
  const sessions = preferReal(point.sessions);
  const findLatestIndex = (stage: Stage | null) => sessions.findLastIndex((session) => session.stage === stage);
  const asFoundIndex = findLatestIndex('as-found');
  const asLeftIndex = findLatestIndex('as-left');
  const indexes = [asFoundIndex, asLeftIndex > asFoundIndex ? asLeftIndex : -1, findLatestIndex(null)];
  return indexes.filter((index) => index >= 0).map((index) => sessions[index]);
}

/** Point by point, each from its oldest run; then the crankshaft sheets. */
export const reportOrder = (sessions: Session[]) => [
  ...groupSessionsByPoint(sessions).flatMap((point) => point.sessions),
  ...oldestFirst(sessions.filter(isCrankSession)),
];

/** The point that followed this one last time or, on a first pass, this one counted on. */
export function nextPointName(session: Session, machineSessions: Session[]) {
  const points = groupSessionsByPoint(machineSessions.filter(({ point }) => point !== ''));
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
