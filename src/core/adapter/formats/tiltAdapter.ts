import { TURN_DEG } from '../../angles';
import { bad, reading, type LineFormat } from '../line';

const LAYOUT = /^V *, *([+-]?(?:\d+(?:\.\d*)?|\.\d+)) *, *(MM|IN) *, *A *, *(\d{1,3}) *, *T *, *([01])$/;

/** `V,+0.0125,MM,A,047,T,0` */
export const tiltAdapter: LineFormat = {
  name: 'Tilt adapter',
  parse(line) {
    const fields = LAYOUT.exec(line);
    if (!fields) return line.startsWith('V,') ? bad('A field is missing or malformed') : null;
    const [, value, unit, angle, trigger] = fields;
    if (Number(angle) >= TURN_DEG) return bad('The angle is over 359°');
    return reading(Number(value), unit === 'MM' ? 'mm' : 'in', { angleDeg: Number(angle), pressed: trigger === '1' });
  },
};
