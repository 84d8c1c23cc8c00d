import { reading, type LineFormat } from '../line';

const LAYOUT = /^FFFF([08])(\d{6})([0-5])([01])$/;

/** `FFFF801234530`: sign, six digits, decimal places, unit. */
export const digimatic: LineFormat = {
  name: 'Digimatic',
  parse(line) {
    const fields = LAYOUT.exec(line);
    if (!fields) return null;
    const [, sign, digits, places, unit] = fields;
    return reading(Number(`${sign === '8' ? '-' : ''}${digits}e-${places}`), unit === '0' ? 'mm' : 'in');
  },
};
