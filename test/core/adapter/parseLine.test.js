import * as fc from 'fast-check';
import { parseLine } from '../../../src/core/adapter/parseLine';
import { mutatedLineArbitrary, VALID_LINES } from '../../support/lineArbitraries';

test.each(['V,+0.0125,MM,A,047,T,0', '\ufeff v, +0.0125 , mm,a,47,t,0 '])('%j parses as 0.0125 mm at 47°', (line) => {
  expect(parseLine(line).reading).toMatchObject({ value: 0.0125, unit: 'mm', angleDeg: 47, pressed: false });
});

test.each([
  'V,+0.0125,MM,A,360,T,0',
  'V,1e3,MM,A,047,T,0',
  'V,NaN,MM,A,047,T,0',
  'V,,MM,A,047,T,0',
  'V,+0.0125,MM,A,047',
  'V,+0.0125,CM,A,047,T,0',
  'V,+10000.1,MM,A,047,T,0',
  'V,+394,IN,A,047,T,0',
  `V,+0.${'0'.repeat(250)},MM,A,047,T,0`,
  'FFFF801234560',
  '01A+000.123',
  '911',
])('%s is bad', (line) => {
  expect(parseLine(line).kind).toBe('bad');
});

test.each(VALID_LINES)('no proper prefix or suffix of %s parses as a reading', (line) => {
  for (let offset = 1; offset < line.length; offset++) {
    expect(parseLine(line.slice(0, offset)).kind).not.toBe('reading');
    expect(parseLine(line.slice(offset)).kind).not.toBe('reading');
  }
});

test('fuzz: every parsed reading has a value and an angle in range', () => {
  fc.assert(
    fc.property(fc.oneof(mutatedLineArbitrary, fc.string({ unit: 'binary' })), (line) => {
      const { reading } = parseLine(line);
      expect(Math.abs(reading?.value ?? 0)).toBeLessThanOrEqual(10_000);
      expect(reading?.angleDeg ?? 0).toBeLessThan(360);
    }),
  );
});
