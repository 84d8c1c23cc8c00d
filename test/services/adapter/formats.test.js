import { splitIntoChunks } from '../../support/fixtures';
import { createConnectedHarness, TEST_DEVICES } from '../../support/Harness';

const MAX_CHUNK_SIZE = 25;

describe.each(['wifi', 'ble'])('over %s', (transport) => {
  test.each([
    ['V,+0.0125,MM,A,047,T,0', { value: 0.0125, unit: 'mm', angleDeg: 47 }],
    ['FFFF801234530', { value: -12.345, unit: 'mm', pressed: false }],
    ['FFFF021076540', { value: 21.0765, unit: 'mm' }],
    ['FFFF000125051', { value: 0.0125, unit: 'in' }],
    ['01A+0000.123', { value: 0.123, unit: null, channel: '1', pressed: true }],
    ['01A-000.0018', { value: -0.0018, unit: null }],
    ['DT10002-0000000.001M', { value: -0.001, unit: 'mm', channel: '02', pressed: true }],
  ])('%s gives the same reading for every chunk size', async (line, expectedReading) => {
    const harness = await createConnectedHarness(TEST_DEVICES[transport]);
    const readings = [];
    harness.gauge.arrived.on(({ reading }) => readings.push(reading));

    for (let chunkSize = 1; chunkSize <= MAX_CHUNK_SIZE; chunkSize++) {
      for (const chunk of splitIntoChunks(`${line}\r`, chunkSize)) harness.sendText(chunk);
    }

    expect(readings).toMatchObject(Array(MAX_CHUNK_SIZE).fill(expectedReading));
    expect(harness.gauge.feed.quality.totalBad).toBe(0);
  });
});
