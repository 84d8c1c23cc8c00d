import { parseLine } from '../../../src/core/adapter/parseLine';
import { SylvacPackets } from '../../../src/core/adapter/SylvacPackets';

/** Presentation format descriptor with exponent -9 and unit metre. */
const DESCRIPTOR = '\x10\xf7\x01\x27\x01\0\0';
const INCH_PARAMETERS = '\x00\x20';

const parseReadingPacket = (packet) => parseLine(new SylvacPackets(DESCRIPTOR).reading(packet));

test('a reading packet is scaled by the descriptor exponent', () => {
  expect(parseReadingPacket('\xa0\x06\x3a\x01').reading).toMatchObject({ value: 20.58, unit: 'mm', onChange: true });
});

test.each(['\xff\xff\xff\x7f', '\0\0\0\x80'])('the sentinel %j is not a reading', (packet) => {
  expect(parseReadingPacket(packet).kind).toBe('unusable');
});

test('a truncated reading packet is bad', () => {
  expect(parseReadingPacket('\x01').kind).toBe('bad');
});

test('a button value has no unit before the first parameters packet', () => {
  const line = new SylvacPackets(DESCRIPTOR).button('+001.234');
  expect(parseLine(line).reading).toMatchObject({ value: 1.234, unit: null, pressed: true });
});

test('a button value has the unit of the last parameters packet', () => {
  const packets = new SylvacPackets(DESCRIPTOR);
  packets.parameters(INCH_PARAMETERS);
  expect(parseLine(packets.button('+001.234')).reading.unit).toBe('in');
});
