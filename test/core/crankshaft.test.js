import { sheetVerdict } from '../../src/core/analysis/verdict';
import { crankResults } from '../../src/core/crankshaft/deflection';
import { createSheet } from '../support/fixtures';

/** V = +0.025 and H = +0.010. */
const CRANK_VALUES = [5, 5.02, 5.03, 5.01, 5.01];
const LIMITS = { vPlus: 0.024, vMinus: 0.03, hPlus: 0.01, hMinus: 0.01 };

const getDeflection = (overrides) => crankResults(createSheet([CRANK_VALUES], overrides))[0].deflection;
const getVerdict = (overrides) => sheetVerdict(createSheet([CRANK_VALUES], overrides));

test('deflections and checks are relative to the first reading', () => {
  expect(getDeflection()).toMatchObject({ v: 0.025, h: 0.01, closing: 0.01, sum: 0.005 });
});

test('openingReads "minus" negates V and H', () => {
  expect(getDeflection({ openingReads: 'minus' })).toMatchObject({ v: -0.025, h: -0.01 });
});

test('firstSide "starboard" negates only H', () => {
  expect(getDeflection({ firstSide: 'starboard' })).toMatchObject({ v: 0.025, h: -0.01 });
});

test('a positive V is compared with vPlus', () => {
  expect(getVerdict({ limits: LIMITS }).outcome).toBe('fail');
});

test('a negative V is compared with vMinus', () => {
  expect(getVerdict({ limits: LIMITS, openingReads: 'minus' }).outcome).toBe('pass');
});

test('a per-crank override replaces the sheet limits', () => {
  const overrides = [{ crank: 1, limits: { ...LIMITS, vPlus: 0.025 } }];
  expect(getVerdict({ limits: LIMITS, overrides }).outcome).toBe('pass');
});

test('an incomplete sheet does not pass', () => {
  expect(sheetVerdict(createSheet([CRANK_VALUES, [0, 0, 0, 0]])).outcome).toBe('unfinished');
});

test('a check above allowanceMm adds a caveat without failing the sheet', () => {
  expect(getVerdict({ allowanceMm: 0.009 })).toMatchObject({
    outcome: 'pass',
    caveats: ['A check is over its allowance on crank 1'],
  });
});
