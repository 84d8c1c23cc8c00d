/**
 * For every aligned block of 2, 4, 8... values, where its lowest and highest are. A plot reads a few hundred blocks
 * instead of every value. Level n holds blocks of 2^n; level 0 is the values themselves and is not stored.
 */
export class Pyramid {
  readonly lowest: number[][] = [[]];
  readonly highest: number[][] = [[]];

  /** Takes in the values added since the last call, at a constant cost for each. */
  extend(values: Float64Array, count: number) {
    for (let level = 1; count >> level > 0; level++) {
      const lowest = (this.lowest[level] ??= []);
      const highest = (this.highest[level] ??= []);
      const lowBelow = this.lowest[level - 1];
      const highBelow = this.highest[level - 1];
      const end = (count >> level) * 2;
      if (lowest.length * 2 === end) return;
      for (let half = lowest.length * 2; half < end; half += 2) {
        let left = level === 1 ? half : lowBelow[half];
        let right = level === 1 ? half + 1 : lowBelow[half + 1];
        lowest.push(values[right] < values[left] ? right : left);
        if (level > 1) {
          left = highBelow[half];
          right = highBelow[half + 1];
        }
        highest.push(values[right] > values[left] ? right : left);
      }
    }
  }
}
