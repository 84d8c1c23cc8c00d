import * as fc from 'fast-check';

/** One valid line per text format. */
export const VALID_LINES = ['V,+0.0125,MM,A,047,T,0', 'FFFF801234530', '01A-000.0018', 'DT10002-0000000.001M'];

/** A valid line in which up to two characters are replaced, inserted or deleted. */
export const mutatedLineArbitrary = fc
  .record({
    line: fc.constantFrom(...VALID_LINES),
    offset: fc.nat(22),
    deleteCount: fc.nat(2),
    insertion: fc.string({ unit: fc.constantFrom(...'09.,+-eE \0ÿ'), maxLength: 2 }),
  })
  .map(
    ({ line, offset, deleteCount, insertion }) => line.slice(0, offset) + insertion + line.slice(offset + deleteCount),
  );
