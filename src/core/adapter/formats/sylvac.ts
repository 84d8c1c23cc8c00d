import { bad, reading, type LineFormat, type ParsedLine } from '../line';

const VALUE = /^[+-]?\d+(\.\d+)?$/;
const unusable = (note: string): ParsedLine => ({ kind: 'unusable', note });

/** The lines that `SylvacPackets` writes, such as `SYLVAC,VALUE,20.58,MM`. */
export const sylvac: LineFormat = {
  name: 'Sylvac',
  parse(line) {
    if (!line.startsWith('SYLVAC,')) return null;
    const [, subject, content = '', unit] = line.split(',');
    if (subject === 'EMPTY') return unusable('The gauge has no reading. Move its plunger.');
    if (subject === 'ANGLE') return unusable('This gauge measures an angle or another quantity, not a length.');
    if (subject === 'MODE') {
      return unusable(`The gauge is in ${content.toLowerCase()} mode, which holds its value. Switch that mode off.`);
    }
    if (!VALUE.test(content)) return bad('The packet holds no number');
    if (subject === 'BATTERY') return { kind: 'status', note: `Battery ${content}%`, batteryPercent: Number(content) };
    if (subject !== 'VALUE' && subject !== 'BUTTON') return null;
    const known = unit === 'MM' ? 'mm' : unit === 'IN' ? 'in' : null;
    return reading(Number(content), known, { pressed: subject === 'BUTTON', onChange: true });
  },
};
