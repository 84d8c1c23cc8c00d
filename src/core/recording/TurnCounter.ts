import { stepDeg, TURN_DEG } from '../angles';

/** Sums the signed change of angle, so that rocking the shaft to and fro never makes a turn. */
export class TurnCounter {
  sumDeg = 0;
  private previousDeg: number | null = null;
  private leastDeg = 0;
  private mostDeg = 0;

  /** Goes on from `deg` without counting the way there. */
  resumeAt(deg: number | null) {
    this.previousDeg = deg;
  }

  advanceTo(deg: number) {
    this.sumDeg += stepDeg(this.previousDeg ?? deg, deg);
    this.previousDeg = deg;
    this.leastDeg = Math.min(this.leastDeg, this.sumDeg);
    this.mostDeg = Math.max(this.mostDeg, this.sumDeg);
  }

  get isComplete() {
    return Math.abs(this.sumDeg) >= TURN_DEG;
  }

  get sweptDeg() {
    return this.mostDeg - this.leastDeg;
  }
}
