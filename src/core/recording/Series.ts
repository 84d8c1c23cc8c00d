import { TRIGGERS, type Sample } from '../session';
import { snap } from '../units';
import { DegreeBins } from './DegreeBins';
import { Pyramid } from './Pyramid';

export const NO_ANGLE = -1;

export interface Statistics {
  max: number;
  min: number;
  avg: number;
  tir: number;
}

const columnsFor = (capacity: number) => ({
  index: new Uint32Array(capacity),
  tMs: new Float64Array(capacity),
  value: new Float64Array(capacity),
  angleDeg: new Int16Array(capacity),
  trigger: new Uint8Array(capacity),
});

/** Samples in order, as columns, with their running statistics. Adding one costs the same at any length. */
export class Series {
  length = 0;
  /** Valid up to `length`. */
  columns: ReturnType<typeof columnsFor>;
  readonly degrees = new DegreeBins();
  private readonly blocks = new Pyramid();
  private min = Infinity;
  private max = -Infinity;
  /** Whole nanometres from the first value, so the sum is exact. */
  private offsetSumNm = 0;

  constructor(capacity = 256) {
    this.columns = columnsFor(Math.max(1, capacity));
  }

  add({ index, tMs, value, angleDeg, trigger }: Sample) {
    this.addRow(index, tMs, value, angleDeg ?? NO_ANGLE, TRIGGERS.indexOf(trigger));
  }

  /** `add` without the object, for loading in bulk. */
  addRow(index: number, tMs: number, value: number, angleDeg: number, trigger: number) {
    if (this.length === this.columns.value.length) this.grow();
    const { columns } = this;
    const at = this.length++;
    columns.index[at] = index;
    columns.tMs[at] = tMs;
    columns.value[at] = value;
    columns.angleDeg[at] = angleDeg;
    columns.trigger[at] = trigger;
    if (value < this.min) this.min = value;
    if (value > this.max) this.max = value;
    this.offsetSumNm += Math.round((value - columns.value[0]) * 1e6);
    if (angleDeg !== NO_ANGLE) this.degrees.add(angleDeg, value);
  }

  addFrom({ columns }: Series, at: number) {
    this.addRow(columns.index[at], columns.tMs[at], columns.value[at], columns.angleDeg[at], columns.trigger[at]);
  }

  at(position: number): Sample {
    const { index, tMs, value, angleDeg, trigger } = this.columns;
    return {
      index: index[position],
      tMs: tMs[position],
      value: value[position],
      angleDeg: angleDeg[position] === NO_ANGLE ? null : angleDeg[position],
      trigger: TRIGGERS[trigger[position]],
    };
  }

  get last() {
    return this.length > 0 ? this.at(this.length - 1) : null;
  }

  slice(from: number, to: number): Sample[] {
    return Array.from({ length: to - from }, (_, offset) => this.at(from + offset));
  }

  withoutLast(): Series {
    const shorter = new Series(this.length);
    for (let at = 0; at < this.length - 1; at++) shorter.addFrom(this, at);
    return shorter;
  }

  get statistics(): Statistics | null {
    if (this.length === 0) return null;
    const { min, max } = this;
    const avg = snap(this.columns.value[0] + this.offsetSumNm / this.length / 1e6);
    return { max, min, avg, tir: snap(max - min) };
  }

  updatePyramid() {
    this.blocks.extend(this.columns.value, this.length);
    return this.blocks;
  }

  private grow() {
    const larger = columnsFor(this.length * 2);
    for (const name of Object.keys(larger) as (keyof typeof larger)[]) larger[name].set(this.columns[name]);
    this.columns = larger;
  }
}
