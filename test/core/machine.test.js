import {
  commonDisplay,
  groupSessionsByPoint,
  nextPointName,
  previousSheet,
  getLatestSessions,
} from '../../src/core/machine';
import { createSession, createSheet } from '../support/fixtures';

function createSessionOnDay(day, overrides) {
  const startedAt = `2027-01-0${day}T10:00:00.000Z`;
  return createSession({ id: `day-${day}`, startedAt, state: 'complete', ...overrides });
}

test('previousSheet skips demo and incomplete sheets', () => {
  const sheet = createSheet([[0, 0, 0, 0, 0]]);
  const sessions = [
    createSessionOnDay(1, { sheet }),
    createSessionOnDay(2, { sheet, source: 'demo' }),
    createSessionOnDay(3, { sheet, state: 'paused' }),
    createSessionOnDay(4, { sheet }),
  ];
  expect(previousSheet(sessions[3], sessions).id).toBe('day-1');
});

describe('nextPointName', () => {
  const sessions = [createSessionOnDay(1, { point: 'Coupling' }), createSessionOnDay(2, { point: 'Seat 09' })];

  test('follows the order in which the points were first measured', () => {
    expect(nextPointName(createSessionOnDay(3, { point: 'COUPLING' }), sessions)).toBe('Seat 09');
  });

  test('increments the numeric suffix after the last known point', () => {
    expect(nextPointName(sessions[1], sessions)).toBe('Seat 10');
  });
});

test('getLatestSessions prefers the latest real session to a later demo session', () => {
  const sessions = [createSessionOnDay(3, { source: 'demo' }), createSessionOnDay(2), createSessionOnDay(1)];
  const [point] = groupSessionsByPoint(sessions);
  expect(getLatestSessions(point).map(({ id }) => id)).toEqual(['day-2']);
});

test('getLatestSessions omits an as-left session that precedes the latest as-found session', () => {
  const [point] = groupSessionsByPoint([
    createSessionOnDay(1, { stage: 'as-left' }),
    createSessionOnDay(2, { stage: 'as-found' }),
  ]);
  expect(getLatestSessions(point).map(({ id }) => id)).toEqual(['day-2']);
});

test('sessions without a point are grouped by name', () => {
  const sessions = [createSessionOnDay(1, { name: 'Drive end' }), createSessionOnDay(2, { name: 'Fan end' })];
  expect(groupSessionsByPoint(sessions).map(({ name }) => name)).toEqual(['Drive end', 'Fan end']);
});

test('commonDisplay preserves the finest resolution across units', () => {
  const sessions = [createSessionOnDay(1, { decimals: 2 }), createSessionOnDay(2, { unit: 'in', decimals: 3 })];
  expect(commonDisplay(sessions)).toEqual({ unit: 'in', decimals: 4 });
});
