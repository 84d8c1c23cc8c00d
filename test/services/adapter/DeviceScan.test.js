import { createHarness } from '../../support/Harness';

let clock;
let scan;

beforeEach(async () => {
  ({ clock, scan } = (await createHarness()).runtime);
  scan.watch();
  await clock.advanceTime(100);
});

test('peripherals that match a profile by service or name are likely gauges', async () => {
  scan.setWanted(true);
  await clock.advanceTime(1000);
  const likelyGauges = scan.devices.filter(({ isLikelyGauge }) => isLikelyGauge);
  expect(likelyGauges.map(({ name }) => name)).toEqual(['Tilt adapter', 'SY289', 'Multiplexer']);
});

test('a scan start above the Android rate limit is deferred until it is allowed', async () => {
  for (let startCount = 0; startCount < 8; startCount++) {
    scan.setWanted(false);
    scan.setWanted(true);
  }
  await clock.advanceTime(33_000);
  expect(scan.devices).not.toEqual([]);
});
