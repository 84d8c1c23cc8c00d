import { commonDisplay, measuringPoints, nextPointName, previousSheet, standingRuns } from '../../src/core/machine';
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

test('standingRuns prefers the latest real session to a later demo session', () => {
  const sessions = [createSessionOnDay(3, { source: 'demo' }), createSessionOnDay(2), createSessionOnDay(1)];
  const [point] = measuringPoints(sessions);
  expect(standingRuns(point).map(({ id }) => id)).toEqual(['day-2']);
});

test('commonDisplay preserves the finest resolution across units', () => {
  const sessions = [createSessionOnDay(1, { decimals: 2 }), createSessionOnDay(2, { unit: 'in', decimals: 3 })];
  expect(commonDisplay(sessions)).toEqual({ unit: 'in', decimals: 4 });
});
