import type { GaugeRecord } from '../../core/report/report';
import type { Session } from '../../core/session';
import type { Device } from '../adapter/link';
import type { Database } from './Database';
import { Table, type Row } from './Table';

export type RememberedDevice = Device & { lastConnectedAt: string };

/** Each channel of a receiver is a separate gauge. */
type GaugeKey = Pick<Session, 'deviceId' | 'channel'>;

const devices = new Table<RememberedDevice>('devices');
const gaugeRecords = new Table<GaugeRecord>('gauge_records');

export class DeviceStore {
  constructor(private readonly database: Database) {}

  remember(device: Device, connectedAt: Date) {
    return this.database.write((sql) => devices.upsert(sql, { ...device, lastConnectedAt: connectedAt.toISOString() }));
  }

  async list() {
    return (await this.database.read<Row>('SELECT * FROM devices ORDER BY last_connected_at DESC')).map(
      devices.fromRow,
    );
  }

  forget(id: string) {
    return this.database.write(async (sql) => {
      await sql.runAsync('DELETE FROM devices WHERE id = ?', [id]);
      await sql.runAsync('DELETE FROM gauge_records WHERE device_id = ?', [id]);
    });
  }

  async getGaugeRecord({ deviceId, channel }: GaugeKey): Promise<GaugeRecord | null> {
    const [row] = await this.database.read<Row>(
      'SELECT gauge_serial, gauge_calibrated_on FROM gauge_records WHERE device_id = ? AND channel = ?',
      deviceId,
      channel ?? '',
    );
    return row ? gaugeRecords.fromRow(row) : null;
  }

  saveGaugeRecord({ deviceId, channel }: GaugeKey, { gaugeSerial, gaugeCalibratedOn }: GaugeRecord) {
    const params = [deviceId, channel ?? '', gaugeSerial, gaugeCalibratedOn];
    return this.database.write((sql) =>
      sql.runAsync('INSERT OR REPLACE INTO gauge_records VALUES (?, ?, ?, ?)', params),
    );
  }
}
