import * as fc from 'fast-check';
import { formatLine } from '../../support/fixtures';
import { createConnectedHarness, TEST_DEVICES } from '../../support/Harness';

const MAX_DATA_LOSS_MS = 1000;
const INVALID_INPUTS = ['\xff\0?', 'V,+9', 'V,NaN,MM,A,000,T,1\n', 'x'.repeat(300)];

/** Values are unique and increasing, so a stored value identifies its source line. */
function createNextLine({ triggerByValue }, trigger) {
  const value = (triggerByValue.size + 1) / 1000;
  triggerByValue.set(value, trigger);
  return formatLine(value, (triggerByValue.size * 7) % 360, trigger);
}

/** Appends `text` to the send buffer and transmits up to `maxLength` characters of it. */
function sendBuffered(context, text, maxLength = Infinity) {
  const buffer = context.sendBuffer + text;
  context.harness.sendText(buffer.slice(0, maxLength));
  context.sendBuffer = buffer.slice(maxLength);
}

/** Each handler derives its parameters from `seed`, an integer from 0 to 100. */
const EVENT_HANDLERS = {
  sendLine: (context) => sendBuffered(context, createNextLine(context, 0)),
  sendPress: (context) => sendBuffered(context, createNextLine(context, 1)),
  sendFragment: (context, seed) => sendBuffered(context, createNextLine(context, seed % 2), 1 + (seed % 23)),
  sendInvalidInput: (context, seed) => sendBuffered(context, INVALID_INPUTS[seed % INVALID_INPUTS.length]),

  advanceTime: ({ harness }, seed) => harness.clock.advanceTime(seed * seed),
  takeReading: ({ recording }) => recording.takeReading(),
  setPaused: ({ recording }, seed) => (seed % 3 === 0 ? recording.pause() : recording.resume()),
  setForeground: ({ harness }, seed) => harness.foregroundSignal.emit(seed % 4 > 0),

  async streamLines(context, seed) {
    for (let count = 0; count < 5 + (seed % 10); count++) {
      sendBuffered(context, createNextLine(context, 0));
      await context.harness.clock.advanceTime(100);
    }
  },

  /** Can leave a pending transaction partially executed. */
  async runMicrotasks(_context, seed) {
    for (let count = 0; count < seed; count++) await Promise.resolve();
  },

  dropConnection({ harness }, seed) {
    if (seed % 2 === 0) harness.network.dropConnectionsWithoutEvent();
    else harness.network.resetConnections();
    harness.rig.set('outOfRange', true);
    harness.rig.set('outOfRange', false);
  },

  injectWriteFaults(context, seed) {
    const fault = seed % 2 === 0 ? 'before' : 'after';
    const faultQueue = [...Array(seed % 7).fill(null), ...Array(1 + (seed % 5)).fill(fault)];
    context.hadWriteFaults = true;
    context.harness.sqlite.getFault = () => faultQueue.shift() ?? null;
  },
};

// Two events are listed twice so that most scenarios store samples.
const eventArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EVENT_HANDLERS), 'streamLines', 'sendPress'),
  seed: fc.nat(100),
});

const scenarioArbitrary = fc.record({
  transport: fc.constantFrom('wifi', 'ble'),
  setup: fc.record({
    mode: fc.constantFrom('single', 'continuous'),
    rateHz: fc.constantFrom(1, 5, 10),
    autoStopTurn: fc.boolean(),
  }),
  events: fc.array(eventArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
  endsWithKill: fc.boolean(),
});

async function runScenario({ transport, setup, events, endsWithKill }) {
  const harness = await createConnectedHarness(TEST_DEVICES[transport]);
  const recording = harness.startRecording(setup);
  const sampleTimesMs = [];
  recording.recorder.sampled.on(() => sampleTimesMs.push(harness.clock.now()));
  const context = { harness, recording, triggerByValue: new Map(), sendBuffer: '', hadWriteFaults: false };

  await harness.clock.advanceTime(0);
  for (const { name, seed } of events) await EVENT_HANDLERS[name](context, seed);

  let minStoredCount = 0;
  if (!endsWithKill) {
    recording.stop();
    await harness.clock.advanceTime(5000);
    minStoredCount = sampleTimesMs.length;
  } else if (!context.hadWriteFaults) {
    minStoredCount = sampleTimesMs.filter((timeMs) => timeMs < harness.clock.now() - MAX_DATA_LOSS_MS).length;
  }
  return {
    restarted: await harness.restartApp(),
    sessionId: recording.session.id,
    triggerByValue: context.triggerByValue,
    minStoredCount,
  };
}

function expectSamplesMatchSource(samples, triggerByValue) {
  const values = samples.map(({ value }) => value);
  const pressValues = samples.filter(({ trigger }) => trigger === 'device').map(({ value }) => value);
  expect(samples.map(({ index }) => index)).toEqual([...samples.keys()]);
  expect(values.filter((value) => !triggerByValue.has(value))).toEqual([]);
  expect(values).toEqual(values.toSorted((left, right) => left - right));
  expect(pressValues.filter((value) => triggerByValue.get(value) !== 1)).toEqual([]);
  expect(new Set(pressValues).size).toBe(pressValues.length);
}

function expectSummaryMatchesSamples(session, database) {
  const { sampleCount, max, min, avg } = database.get(
    'SELECT count(*) AS sampleCount, max(value) AS max, min(value) AS min, avg(value) AS avg FROM samples',
  );
  expect(session).toMatchObject({ sampleCount, max, min });
  expect(Math.abs(session.avg - avg)).toBeLessThan(0.51e-6);
  expect(session.tir ?? 0).toBeCloseTo(max - min, 9);
  expect(session.state === 'complete').toBe(sampleCount > 0);
}

test('the stored session matches the source for any sequence of faults', async () => {
  let totalStoredCount = 0;
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { restarted, sessionId, triggerByValue, minStoredCount } = await runScenario(scenario);
      const samples = await restarted.getStoredSamples();
      expect(samples.length).toBeGreaterThanOrEqual(minStoredCount);
      expectSamplesMatchSource(samples, triggerByValue);
      expectSummaryMatchesSamples(await restarted.runtime.sessions.get(sessionId), restarted.sqlite.database);
      totalStoredCount += samples.length;
      restarted.sqlite.database.close();
    }),
  );
  // Guards against a vacuous pass in which no scenario stores samples.
  expect(totalStoredCount).toBeGreaterThan(fc.readConfigureGlobal().numRuns);
});
