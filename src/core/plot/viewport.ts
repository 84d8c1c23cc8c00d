export interface Range {
  min: number;
  max: number;
}

export type Axis = 'x' | 'y';
/** The part of the data that a plot shows, in the data's own units. */
export type Viewport = Record<Axis, Range>;

export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** What a gesture does to the picture: the point at pixel p goes to `p * scale + shift`. */
export interface Move {
  scale: number;
  shiftX: number;
  shiftY: number;
}

export const spanOf = ({ min, max }: Range) => max - min;

export function rangeOver(values: number[], leastSpan: number, padding = 0): Range {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max((max - min) * padding, (leastSpan - (max - min)) / 2);
  return { min: min - margin, max: max + margin };
}

/** Maps a range onto pixels; `to` may be less than `from`. */
export const scaleOf = (range: Range, from: number, to: number) => (value: number) =>
  from + ((value - range.min) / spanOf(range)) * (to - from);

export const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

export interface View {
  frame: Frame;
  viewport: Viewport;
  whole: Viewport;
  leastSpan: Record<Axis, number>;
}

/** The viewport after a gesture, kept within the whole. With `only`, the other axis stays as it is. */
export function moveViewport({ frame, viewport, whole, leastSpan }: View, move: Move, only: Axis | null): Viewport {
  const moveAxis = (axis: Axis, from: number, to: number, shift: number): Range => {
    const range = viewport[axis];
    if (only && only !== axis) return range;
    const wanted = spanOf(range) / move.scale;
    const span = clamp(wanted, leastSpan[axis], spanOf(whole[axis]));
    // At a zoom limit only a share of the gesture applies, so the point under the fingers does not slide away.
    const share = span === wanted || move.scale === 1 ? 1 : (spanOf(range) - span) / (spanOf(range) - wanted);
    const travel = (((from - shift) / move.scale - from) / (to - from)) * spanOf(range);
    const min = clamp(range.min + travel * share, whole[axis].min, whole[axis].max - span);
    return { min, max: min + span };
  };
  return {
    x: moveAxis('x', frame.left, frame.right, move.shiftX),
    y: moveAxis('y', frame.bottom, frame.top, move.shiftY),
  };
}
