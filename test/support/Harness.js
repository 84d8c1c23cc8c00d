import { randomUUID } from 'node:crypto';
import { DemoAdapter } from '../../dev/demo/DemoAdapter';
import { Rig } from '../../dev/standIns/Rig';
import { simulatedDevices, UART } from '../../dev/standIns/simulatedGauges';
import { SimulatedRadio } from '../../dev/standIns/SimulatedRadio';
import { TYPED_ORIGIN } from '../../src/core/session';
import { Signal } from '../../src/core/signal';
import { bleDevice, originOf, wifiDevice } from '../../src/services/adapter/link';
import { getRuntime } from '../../src/services/workflows/launch';
import { recordingWarnings } from '../../src/services/workflows/notices';
import { Recording } from '../../src/services/workflows/Recording';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { createMeasuredSession, createSetup, formatLine } from './fixtures';
import { MemoryDirectory } from './MemoryDirectory';
import { TestSqlite } from './TestSqlite';

/** Devices that transmit only what the test passes to `sendText`. */
export const TEST_DEVICES = { wifi: wifiDevice('adapter.test', 9000), ble: bleDevice('test-gauge', 'Test gauge') };

const LINE_INTERVAL_MS = 100;

/** Runs the service layer of the app on fake platform services. */
class Harness {
  clock = new FakeClock();
  rig = new Rig();
  network = new FakeNetwork(this.clock);
  cache = new MemoryDirectory();
  foregroundSignal = new Signal();
  notificationSignal = new Signal();
  hapticCount = 0;
  isKeptAwake = false;
  testPeripheral = {
    id: TEST_DEVICES.ble.id,
    name: TEST_DEVICES.ble.name,
    rssi: -60,
    services: [],
    characteristics: [UART],
    run: (notify) => this.notificationSignal.on((text) => notify(UART.uuid, text)),
  };
  peripherals = [this.testPeripheral, ...simulatedDevices(this.clock, this.rig)];

  constructor(sqlite = new TestSqlite(), documents = new MemoryDirectory()) {
    this.sqlite = sqlite;
    this.documents = documents;
  }

  get gauge() {
    return this.runtime.gauge;
  }

  async launchApp() {
    this.services = {
      clock: this.clock,
      documents: this.documents,
      cache: this.cache,
      region: 'GB',
      newId: () => randomUUID(),
      openDatabase: async () => this.sqlite,
      radio: new SimulatedRadio(this.clock, this.rig, this.peripherals),
      openSocket: this.network.openSocket,
      demo: new DemoAdapter(this.clock),
      renderPdf: async (html) => Buffer.from(html).toString('base64'),
      onForeground: this.foregroundSignal.on,
      hapticTick: () => this.hapticCount++,
      keepAwake: () => {
        this.isKeptAwake = true;
        return () => {
          this.isKeptAwake = false;
        };
      },
    };
    this.runtime = await getRuntime(this.services);
    return this;
  }

  /** Simulates a process kill, and returns a new harness on the same database and documents. */
  restartApp() {
    return new Harness(this.sqlite.simulateCrash(), this.documents).launchApp();
  }

  async connectDevice(device = TEST_DEVICES.wifi) {
    const connectResult = this.gauge.connect(device);
    while (this.gauge.status === 'connecting') await this.clock.advanceTime(50);
    return connectResult;
  }

  connectPeripheral(name) {
    const { id } = this.peripherals.find((peripheral) => peripheral.name === name);
    return this.connectDevice(bleDevice(id, name));
  }

  sendText(text) {
    this.network.sendText(text);
    this.notificationSignal.emit(text);
  }

  /** Sends `createLine(index)` every `LINE_INTERVAL_MS` for `durationMs`. */
  async streamLines(durationMs, createLine = () => formatLine(0.01)) {
    for (let index = 0; index < durationMs / LINE_INTERVAL_MS; index++) {
      this.sendText(createLine(index));
      await this.clock.advanceTime(LINE_INTERVAL_MS);
    }
  }

  startRecording(setupOverrides) {
    const origin = this.gauge.device ? originOf(this.gauge.device) : TYPED_ORIGIN;
    const recording = new Recording(this.runtime, { setup: createSetup(setupOverrides), origin });
    this.detachRecording = recording.attach();
    recording.start();
    return recording;
  }

  getWarnings(recording) {
    return recordingWarnings(recording, this.gauge, this.clock.now());
  }

  async storeSession(points, overrides) {
    const { session, measurement } = await createMeasuredSession(points, overrides);
    await this.runtime.sessions.save(session, { from: 0, samples: measurement.all.slice(0, points.length) });
    return session;
  }

  async listSessions(search = '') {
    return (await this.runtime.sessions.list(search, 10)).sessions;
  }

  async getStoredSamples() {
    await this.clock.advanceTime(0);
    return this.sqlite.database.all('SELECT * FROM samples ORDER BY session_id, "index"');
  }

  async getStoredValues() {
    return (await this.getStoredSamples()).map(({ value }) => value);
  }
}

export const createHarness = () => new Harness().launchApp();

export async function createConnectedHarness(device) {
  const harness = await createHarness();
  await harness.connectDevice(device);
  return harness;
}

/** Returns a harness whose device has sent enough lines for `Feed.isStreaming` to be true. */
export async function createStreamingHarness(device) {
  const harness = await createConnectedHarness(device);
  await harness.streamLines(1000);
  return harness;
}
