import { Feed } from '../../../src/core/adapter/Feed';
import { formatLine } from '../../support/fixtures';

const VALID_LINE = formatLine(0.5);
const INVALID_LINE = 'x';

function createFeed(lines) {
  const feed = new Feed();
  for (const line of lines) feed.accept(line, 0);
  return feed;
}

/** `triggerFlags` has one T field per line, such as '00110'. */
function countPresses(triggerFlags, intervalMs) {
  const feed = new Feed();
  const arrivals = [...triggerFlags].map((flag, index) => feed.accept(formatLine(0, 0, flag), index * intervalMs));
  return arrivals.filter(({ isPress }) => isPress).length;
}

test('consecutive T=1 lines from a streaming source are one press', () => {
  expect(countPresses('00000111011', 100)).toBe(2);
});

test.each([
  ['111', 100],
  ['0000111', 100],
  ['00000111', 2001],
])('each T=1 line from a non-streaming source is a press (flags %s, interval %i ms)', (flags, intervalMs) => {
  expect(countPresses(flags, intervalMs)).toBe(3);
});

test('a value expires after 2000 ms', () => {
  const feed = createFeed([VALID_LINE]);
  expect(feed.current(2000).value).toBe(0.5);
  expect(feed.current(2001).refusal).toMatch(/silent/);
});

test('a partial line is counted as bad unless it is the first of the connection', () => {
  expect(createFeed(['MM,A,047,T,0', 'MM,A,047,T,0']).quality.totalBad).toBe(1);
});

test('a receiver status line is not counted as bad', () => {
  expect(createFeed([VALID_LINE, 'ST10002999999999900']).quality.totalBad).toBe(0);
});

test.each([
  [3, 1, false],
  [4, 1, false],
  [3, 2, true],
])('with %i valid and %i bad lines, isPoor is %s', (validCount, badCount, expected) => {
  const feed = createFeed([...Array(validCount).fill(VALID_LINE), ...Array(badCount).fill(INVALID_LINE)]);
  expect(feed.quality.isPoor(0)).toBe(expected);
});

test.each([2000, 20_000])('the line rate of a 10 Hz source is correct after %i ms', (durationMs) => {
  const feed = new Feed();
  for (let timeMs = 0; timeMs < durationMs; timeMs += 100) feed.accept(VALID_LINE, timeMs);
  expect(feed.quality.getLinesPerSecond(durationMs)).toBeCloseTo(10, 0);
});

test('isPoor resets when the bad lines leave the 5000 ms window', () => {
  const { quality } = createFeed(Array(6).fill(INVALID_LINE));
  expect(quality.isPoor(4900)).toBe(true);
  expect(quality.isPoor(5000)).toBe(false);
});
