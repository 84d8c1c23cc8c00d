import { reading, type LineFormat } from '../line';

const LAYOUT = /^DT1(\d\d)(\d\d)([+-](?=.{12}$)\d*\.\d*)([MI0])$/;
const STATUS = /^(ST|TI|RI)/;
const UNITS = { M: 'mm', I: 'in', '0': null } as const;

/** `DT10002-0000000.001M`: group, channel, value, unit. One line a press. */
export const uWave: LineFormat = {
  name: 'U-WAVE',
  parse(line) {
    const fields = LAYOUT.exec(line);
    if (!fields) return STATUS.test(line) ? { kind: 'status', note: 'Receiver status' } : null;
    const [, group, number, value, unit] = fields;
    // The same channel number in another group is another gauge.
    const channel = group === '00' ? number : `${number} of group ${group}`;
    return reading(Number(value), UNITS[unit as keyof typeof UNITS], { pressed: true, channel });
  },
};
