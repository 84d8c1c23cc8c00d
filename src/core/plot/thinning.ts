import { bisectLeft, bisectRight } from 'd3-array';
import type { Series } from '../recording/Series';
import { spanOf, type Frame, type Range, type Viewport } from './viewport';

/** The widest run of samples that is drawn as its lowest and highest: about the width of the stroke. */
export const BLOCK_PX = 2;
/** Paths use whole tenths of a pixel, because whole numbers turn into text much faster. */
export const PATH_SCALE = 10;

/**
 * The positions of the samples worth drawing in a range, in order, with the nearest one off each side. Every block's
 * extremes are among them, so no peak is lost. The cost follows the width and not the number of samples.
 */
export function thin(series: Series, xs: ArrayLike<number>, range: Range, widthPx: number): number[] {
  const { lowest, highest } = series.updatePyramid();
  const widest = (spanOf(range) / widthPx) * BLOCK_PX;
  const end = bisectRight(xs, range.max, 0, series.length);
  let at = bisectLeft(xs, range.min, 0, series.length);
  const positions = at > 0 ? [at - 1] : [];
  let level = 0;
  let size = 1;
  while (at < end) {
    const reach = xs[at] + widest;
    while ((at & size) === 0 && at + 2 * size <= end && xs[at + 2 * size - 1] <= reach) size = 1 << ++level;
    while (at + size > end || xs[at + size - 1] > reach) size = 1 << --level;
    const low = level === 0 ? at : lowest[level][at >> level];
    const high = level === 0 ? at : highest[level][at >> level];
    if (low < high) positions.push(low, high);
    else if (high < low) positions.push(high, low);
    else positions.push(low);
    at += size;
  }
  if (end < series.length) positions.push(end);
  return positions;
}

/** Straight segments through the thinned samples, at `PATH_SCALE`. */
export function tracePath(series: Series, xs: ArrayLike<number>, { x, y }: Viewport, frame: Frame): string {
  const positions = thin(series, xs, x, frame.right - frame.left);
  const values = series.columns.value;
  const xGain = ((frame.right - frame.left) / spanOf(x)) * PATH_SCALE;
  const yGain = ((frame.top - frame.bottom) / spanOf(y)) * PATH_SCALE;
  // The added half makes truncation round.
  const xOffset = frame.left * PATH_SCALE - x.min * xGain + 0.5;
  const yOffset = frame.bottom * PATH_SCALE - y.min * yGain + 0.5;
  const count = positions.length;
  const numbers = new Array<number>(2 * count);
  for (let step = 0; step < count; step++) {
    const at = positions[step];
    numbers[2 * step] = (xs[at] * xGain + xOffset) | 0;
    numbers[2 * step + 1] = (values[at] * yGain + yOffset) | 0;
  }
  return count > 0 ? `M${numbers.join(' ')}` : '';
}
