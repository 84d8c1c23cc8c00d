import * as fc from 'fast-check';
import { Limits } from '../../../src/constants/Limits';
import { LineFramer } from '../../../src/core/adapter/LineFramer';
import { splitIntoChunks } from '../../support/fixtures';
import { mutatedLineArbitrary, VALID_LINES } from '../../support/lineArbitraries';

const [LINE, OTHER_LINE] = VALID_LINES;
const TRUNCATED_LENGTH = Limits.lineLength + 1;

function frameChunks(chunks, methodName = 'push') {
  const lines = [];
  const framer = new LineFramer((line) => lines.push(line));
  for (const chunk of chunks) framer[methodName](chunk);
  return lines;
}

test('LF, CR and CRLF each terminate a line', () => {
  expect(frameChunks(['a\nb\r', '\nc\rd'])).toEqual(['a', 'b', 'c']);
});

test('blank lines are dropped', () => {
  expect(frameChunks(['\n \r\na\n\n'])).toEqual(['a']);
});

test('an overlong line is truncated and its remainder is discarded', () => {
  const lines = frameChunks(['x'.repeat(200), 'x'.repeat(1e6), `${OTHER_LINE}\n${LINE}\n`]);
  expect(lines).toEqual(['x'.repeat(TRUNCATED_LENGTH), LINE]);
});

test.each([
  ['one complete reading', [LINE], [LINE]],
  ['a reading in two fragments', splitIntoChunks(LINE, 20), [LINE]],
  ['a reading after unterminated text', ['911', LINE], ['911', LINE]],
])('pushNotification needs no terminator for %s', (_description, notifications, expectedLines) => {
  expect(frameChunks(notifications, 'pushNotification')).toEqual(expectedLines);
});

test('fuzz: the framed lines do not depend on the chunk size', () => {
  const tokenArbitrary = fc.oneof(
    mutatedLineArbitrary,
    fc.constantFrom('\n', '\r', '\r\n', '9'.repeat(130)),
    fc.string({ unit: 'binary-ascii' }),
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary), fc.integer({ min: 1, max: 40 }), (tokens, chunkSize) => {
      const text = `${tokens.join('')}\n`;
      const expectedLines = text
        .split(/[\r\n]/)
        .map((line) => line.slice(0, TRUNCATED_LENGTH))
        .filter((line) => line.trim() !== '');
      expect(frameChunks(splitIntoChunks(text, chunkSize))).toEqual(expectedLines);
    }),
  );
});
