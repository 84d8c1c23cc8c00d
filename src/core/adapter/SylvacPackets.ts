import { formatExact, snap } from '../units';

const METRE = 0x2701;
const NO_READING = [0x7fffffff, -0x80000000];
const HOLD_MODES = [null, 'MIN', 'MAX', 'DELTA'];
const DISPLAY_UNITS: Partial<Record<number, string>> = { 1: 'MM', 2: 'IN' };
const MALFORMED = 'SYLVAC,MALFORMED';
const EMPTY = 'SYLVAC,EMPTY';

const viewOf = (packet: string) => new DataView(Uint8Array.from(packet, (byte) => byte.charCodeAt(0)).buffer);

/** Turns a Sylvac gauge's packets (one character a byte) into lines. */
export class SylvacPackets {
  private readonly exponent: number;
  private readonly measuresLength: boolean;
  private displayUnit = '';
  private holdMode: string | null = null;

  /** `format` is the reading's presentation descriptor. Gauges differ in their exponent, so none is assumed. */
  constructor(format: string) {
    if (format.length < 4) throw new Error('The gauge did not state the scale of its readings.');
    this.exponent = viewOf(format).getInt8(1);
    this.measuresLength = viewOf(format).getUint16(2, true) === METRE;
  }

  /** The line that says why no value of this gauge can be used now, if that is so. */
  get refusal() {
    if (!this.measuresLength) return 'SYLVAC,ANGLE';
    return this.holdMode && `SYLVAC,MODE,${this.holdMode}`;
  }

  reading(packet: string) {
    if (this.refusal) return this.refusal;
    if (packet.length !== 4) return MALFORMED;
    const count = viewOf(packet).getInt32(0, true);
    if (NO_READING.includes(count)) return EMPTY;
    return `SYLVAC,VALUE,${formatExact(snap(count * 10 ** (this.exponent + 3)), { unit: 'mm', decimals: 3 })},MM`;
  }

  parameters(packet: string) {
    if (packet.length !== 2) return MALFORMED;
    const bits = viewOf(packet).getUint16(0, true);
    const wasHolding = this.holdMode !== null;
    this.displayUnit = DISPLAY_UNITS[bits >> 12] ?? '';
    this.holdMode = HOLD_MODES[bits & 0b11];
    return this.refusal ?? (wasHolding ? EMPTY : null);
  }

  button(text: string) {
    return this.refusal ?? `SYLVAC,BUTTON,${text.replaceAll(' ', '').replaceAll(',', '.')},${this.displayUnit}`;
  }

  battery(packet: string) {
    return packet.length === 1 ? `SYLVAC,BATTERY,${packet.charCodeAt(0)}` : MALFORMED;
  }
}
