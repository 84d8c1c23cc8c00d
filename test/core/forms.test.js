import * as fc from 'fast-check';
import { checkAddress } from '../../src/core/forms/address';
import { parseDecimal, parseLength } from '../../src/core/forms/fields';
import { parseDay } from '../../src/core/forms/reportForm';
import { blankSetupForm, checkSetup } from '../../src/core/forms/setupForm';
import { DEFAULT_SETTINGS } from '../../src/core/settings';
import { setupReducer } from '../../src/reducers/setupReducer';

describe('number fields', () => {
  test.each(['0,05', '.05', ',05', '+0.05', ' 0.05 ', '0.05\r\n', '\u00a00.05', '０．０５'])(
    '%j parses as 0.05',
    (input) => {
      expect(parseDecimal(input)).toEqual({ value: 0.05 });
    },
  );

  test.each(['-0,05', '−0.05', '- 0.05'])('%j parses as -0.05', (input) => {
    expect(parseDecimal(input)).toEqual({ value: -0.05 });
  });

  test.each([
    ['1,234.5', /thousands/],
    ['1 234', /thousands/],
    ['1e3', /exponent/],
    ['', /Enter a number/],
    ['0x10', /digits only/],
    ['Infinity', /digits only/],
    ['-', /digits only/],
    ['10000.001', /10,000 mm/],
  ])('%j is rejected with an error that matches %s', (input, expectedError) => {
    expect(parseLength(input, 'mm').error).toMatch(expectedError);
  });
});

describe('setup form', () => {
  const createForm = (overrides) => ({ ...blankSetupForm(DEFAULT_SETTINGS), name: 'Run', ...overrides });
  const changeUnit = (form, unit) => setupReducer(form, { type: 'changed', changes: { unit } });

  function createCrankshaftForm() {
    const limits = { vPlus: '0.254', vMinus: '-0,127', hPlus: '0.1', hMinus: '0.127' };
    const sheet = { ...createForm().sheet, cranks: '6', limits, overrides: [{ crank: '6', limits }] };
    return createForm({ job: 'crankshaft', sheet });
  }

  test('validation reports every invalid field', () => {
    const { value, errors } = checkSetup(createForm({ name: '  ', threshold: '0', operator: 'x'.repeat(201) }));
    expect(value).toBeNull();
    expect(Object.keys(errors).sort()).toEqual(['name', 'operator', 'threshold']);
  });

  test('an upper size limit below the lower limit is rejected', () => {
    const form = createForm({ mode: 'single', hasSizeLimits: true, lower: '25,01', upper: '24.99' });
    expect(checkSetup(form).errors).toEqual({ upper: 'It must be above the lower limit.' });
  });

  test('a unit change preserves the threshold in both directions', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e8 }), (nm) => {
        const inchForm = changeUnit(createForm({ threshold: (nm / 1e6).toFixed(6) }), 'in');
        expect(checkSetup(inchForm).value.thresholdMm).toBe(nm / 1e6);
        expect(Number(changeUnit(inchForm, 'mm').threshold)).toBe(nm / 1e6);
      }),
    );
  });

  test('a unit change preserves the crank limits, their overrides and the allowance', () => {
    const form = createCrankshaftForm();
    const inchForm = changeUnit(form, 'in');
    expect(inchForm.sheet.overrides[0].limits.vPlus).toBe('0.01');
    expect(checkSetup(inchForm).value.sheet).toEqual(checkSetup(form).value.sheet);
  });

  test('a minus limit has the same value with and without its sign', () => {
    expect(checkSetup(createCrankshaftForm()).value.sheet.limits).toMatchObject({ vMinus: 0.127, hMinus: 0.127 });
  });
});

describe('address form', () => {
  test.each([
    [' Gauge.Local ', ' 9000 ', { host: 'gauge.local', port: 9000 }],
    ['127,0,0,1', '23', { host: '127.0.0.1', port: 23 }],
  ])('host %j and port %j are normalised', (host, port, expectedAddress) => {
    expect(checkAddress(host, port).value).toEqual(expectedAddress);
  });

  test.each([
    ['', '9000', 'host'],
    ['127.0.0.300', '9000', 'host'],
    ['127.0.0.010', '9000', 'host'],
    ['127.0.0.1:9000', '9000', 'host'],
    ['my gauge', '9000', 'host'],
    ['gauge', '0', 'port'],
    ['gauge', '65536', 'port'],
    ['gauge', '9.000', 'port'],
  ])('host %j and port %j give an error on the %s field', (host, port, expectedField) => {
    expect(Object.keys(checkAddress(host, port).errors)).toEqual([expectedField]);
  });
});

describe('calibration date', () => {
  test('a year-first date is normalised to ISO 8601', () => {
    expect(parseDay(' 2026/3/9 ').value).toBe('2026-03-09');
  });

  test.each([
    ['01/02/2026', /year first/],
    ['2026-02-30', /no such day/],
  ])('%s is rejected', (input, expectedError) => {
    expect(parseDay(input).error).toMatch(expectedError);
  });
});
