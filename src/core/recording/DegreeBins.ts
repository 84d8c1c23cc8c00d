import { TURN_DEG } from '../angles';

export interface Degree {
  deg: number;
  mean: number;
  min: number;
  max: number;
}

/** The readings at each whole degree: all that the polar plot and the analysis need, however long the recording. */
export class DegreeBins {
  private readonly counts = new Uint32Array(TURN_DEG);
  private readonly sums = new Float64Array(TURN_DEG);
  private readonly mins = new Float64Array(TURN_DEG).fill(Infinity);
  private readonly maxes = new Float64Array(TURN_DEG).fill(-Infinity);
  /** How many different degrees have a reading. */
  size = 0;

  add(deg: number, value: number) {
    if (this.counts[deg]++ === 0) this.size++;
    this.sums[deg] += value;
    if (value < this.mins[deg]) this.mins[deg] = value;
    if (value > this.maxes[deg]) this.maxes[deg] = value;
  }

  /** In rising order of angle. */
  list(): Degree[] {
    const degrees: Degree[] = [];
    this.counts.forEach((count, deg) => {
      if (count > 0) degrees.push({ deg, mean: this.sums[deg] / count, min: this.mins[deg], max: this.maxes[deg] });
    });
    return degrees;
  }
}
