import { fileNameFor } from '../../../src/core/report/fileName';
import { createSession, MARKUP_INJECTION } from '../../support/fixtures';

const getFileName = (overrides) => fileNameFor([createSession(overrides)], 'pdf');

test('only letters and digits of any script are kept', () => {
  expect(getFileName({ machineId: MARKUP_INJECTION, name: 'Müller 泵' })).toBe(
    'img-src-x-onerror-alert-1_Müller-泵_2027-01-07_0930.pdf',
  );
});

test('a part with no letters or digits is omitted', () => {
  expect(getFileName({ name: '..' })).toBe('2027-01-07_0930.pdf');
});

test('a demo session has the prefix DEMO', () => {
  expect(getFileName({ source: 'demo' })).toBe('DEMO_Drive-end_2027-01-07_0930.pdf');
});

test('the name is under 255 bytes for maximum-length fields of 4-byte characters', () => {
  const longText = '𠮷'.repeat(200);
  expect(Buffer.byteLength(getFileName({ machineId: longText, name: longText }))).toBeLessThan(255);
});
