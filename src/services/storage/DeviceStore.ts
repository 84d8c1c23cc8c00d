import type { GaugeRecord } from '../../core/report/report';
import type { Device } from '../adapter/link';
import type { Database } from './Database';
import { Table, type Row } from './Table';

export type RememberedDevice = Device & { lastConnectedAt: string };

const devices = new Table<RememberedDevice>('devices');
const gaugeRecords = new Table<GaugeRecord & { id: string }>('gauge_records');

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
      await sql.runAsync('DELETE FROM gauge_records WHERE id = ?', [id]);
    });
  }

  async gaugeRecord(deviceId: string): Promise<GaugeRecord> {
    const [row] = await this.database.read<Row>(
      'SELECT gauge_serial, gauge_calibrated_on FROM gauge_records WHERE id = ?',
      deviceId,
    );
    return row ? gaugeRecords.fromRow(row) : { gaugeSerial: '', gaugeCalibratedOn: '' };
  }

  saveGaugeRecord(id: string, { gaugeSerial, gaugeCalibratedOn }: GaugeRecord) {
    return this.database.write((sql) => gaugeRecords.upsert(sql, { id, gaugeSerial, gaugeCalibratedOn }));
  }
}
