import { Colors } from '../../constants/Colors';
import type { Unit } from '../units';
import { box, label, path, polyline, textWidth, type Shape, type Size, type XY } from './shapes';
import { lengthTicks, type Tick } from './ticks';
import { clamp, scaleOf, type Frame, type Viewport } from './viewport';

/** The least height of a value axis, so that one sample or equal samples still plot. */
export const FLAT_SPAN_MM = 0.002;
const USUAL_LABEL = '-0.000';

export interface Axes {
  frame: Frame;
  place(x: number, y: number): XY;
  /** Lays `content` over the grid, and cuts it off at the frame. */
  draw(xTicks: Tick[], content: Shape[]): Shape[];
}

/** A rectangular plot with lengths up its side. */
export function axesFor({ width, height }: Size, viewport: Viewport, unit: Unit): Axes {
  const yTicks = lengthTicks(viewport.y, unit, clamp(Math.round(height / 45), 3, 6));
  const labelWidth = Math.max(...[USUAL_LABEL, ...yTicks.map(({ text }) => text)].map(textWidth));
  const frame = { left: Math.round(labelWidth) + 8, top: 18, right: width - 6, bottom: height - 20 };
  const { left, top, right, bottom } = frame;
  const toX = scaleOf(viewport.x, left, right);
  const toY = scaleOf(viewport.y, bottom, top);

  function draw(xTicks: Tick[], content: Shape[]) {
    const uprights = xTicks.map(({ at }) => polyline([toX(at), top], [toX(at), bottom]));
    const levels = yTicks.map(({ at }) => polyline([left, toY(at)], [right, toY(at)]));
    const xLabel = ({ at, text }: Tick) =>
      label(text, [Math.min(toX(at), width - textWidth(text) / 2), bottom + 12], { id: 'x-tick' });
    return [
      path([...uprights, ...levels].join(''), { stroke: Colors.rule, strokeWidth: 0.6 }),
      ...content,
      // The inner box winds the other way, which leaves it as a hole.
      path(box(-1, -1, width + 1, height + 1) + box(right, top, left, bottom), { fill: Colors.surface }),
      path(box(left, top, right, bottom), { stroke: Colors.faint, strokeWidth: 0.8 }),
      ...xTicks.map(xLabel),
      ...yTicks.map(({ at, text }) => label(text, [left - 5, toY(at)], { textAnchor: 'end', id: 'y-tick' })),
      label(unit, [left - 5, 6], { textAnchor: 'end', fontWeight: 'bold' }),
    ];
  }

  return { frame, place: (x, y) => [toX(x), toY(y)], draw };
}

export const LIMIT_PAINT = { stroke: Colors.fail, strokeWidth: 1.2, strokeDasharray: '6 4' };

export function limitLine({ frame, place }: Axes, mm: number) {
  const [, y] = place(0, mm);
  return path(polyline([frame.left, y], [frame.right, y]), LIMIT_PAINT, 'limit');
}
