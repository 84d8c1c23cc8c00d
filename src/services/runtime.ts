import type { Services } from '.';
import { BleLink } from './adapter/BleLink';
import { DeviceScan } from './adapter/DeviceScan';
import { Gauge } from './adapter/Gauge';
import type { Device } from './adapter/link';
import { WifiLink } from './adapter/WifiLink';
import { Queue } from './Queue';
import { Database } from './storage/Database';
import { DeviceStore } from './storage/DeviceStore';
import { migrate } from './storage/migrations';
import { ReportStore } from './storage/ReportStore';
import { SessionStore } from './storage/SessionStore';
import { SettingsStore } from './storage/SettingsStore';
import type { SheetJob } from './workflows/SheetJob';

/** The phone's services, with the parts of the app that last as long as it runs. */
export interface Runtime extends Services {
  database: Database;
  sessions: SessionStore;
  reports: ReportStore;
  devices: DeviceStore;
  settings: SettingsStore;
  gauge: Gauge;
  scan: DeviceScan;
  /** The latest job of each opened crankshaft sheet, by session id. */
  sheetJobs: Map<string, SheetJob>;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const { clock, radio, openSocket, demo } = services;
  const connection = await services.openDatabase();
  // Deleted sessions are wiped from the file, so that an exported database cannot give them away.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const database = new Database(connection);
  await migrate(database);
  const settings = new SettingsStore(database);
  await settings.load();

  const radioTurns = new Queue();
  const renderTurns = new Queue();
  const linkTo = (device: Device) => {
    if (device.transport === 'wifi') return new WifiLink(openSocket, clock, { host: device.host, port: device.port });
    return device.transport === 'ble' ? new BleLink(radio, radioTurns, clock, device.id) : demo;
  };
  return {
    ...services,
    renderPdf: (html, paper) => renderTurns.run(() => services.renderPdf(html, paper)),
    database,
    sessions: new SessionStore(database),
    reports: new ReportStore(database),
    devices: new DeviceStore(database),
    settings,
    gauge: new Gauge(clock, linkTo),
    scan: new DeviceScan(radio, clock),
    sheetJobs: new Map(),
  };
}
