import { least, nice } from 'd3-array';
import { Colors } from '../../constants/Colors';
import type { Series } from '../recording/Series';
import type { Sample, SizeLimits } from '../session';
import type { Unit } from '../units';
import { axesFor, FLAT_SPAN_MM, limitLine, type Axes } from './axes';
import { dots, path, selectionMark, type Drawing, type Shape, type Size, type XY } from './shapes';
import { PATH_SCALE, thin, tracePath } from './thinning';
import { sampleTicks, timeTicks } from './ticks';
import { rangeOver, spanOf, type Range, type View, type Viewport } from './viewport';

export type XColumn = 'tMs' | 'index';

export interface LinePlotSpec extends Size {
  included: Series;
  excluded?: Series;
  unit: Unit;
  sizeLimits: SizeLimits | null;
  xColumn: XColumn;
  /** Null shows everything. */
  zoom: Viewport | null;
  selected?: Sample | null;
  /** Rounds the axis ranges outwards, so that most new samples redraw the trace but not the axes. */
  isLive?: boolean;
}

const X_AXES = {
  tMs: { shortestWhole: 2000, leastSpan: 300, ticks: timeTicks },
  index: { shortestWhole: 4, leastSpan: 2, ticks: sampleTicks },
};
const MOST_Y_ZOOM = 100;
const MOST_DOTS = 60;
const LIVE_RANGE_STEP_COUNT = 8;

const seriesOf = ({ included, excluded }: LinePlotSpec) => (excluded ? [included, excluded] : [included]);

function roundRangeOutwards(range: Range): Range {
  const [min, max] = nice(range.min, range.max, LIVE_RANGE_STEP_COUNT);
  return { min, max };
}

function getFullViewport(spec: LinePlotSpec): Viewport {
  const values = spec.sizeLimits ? [spec.sizeLimits.lowerMm, spec.sizeLimits.upperMm] : [];
  const xs = [0, X_AXES[spec.xColumn].shortestWhole];
  for (const { statistics, columns, length } of seriesOf(spec)) {
    if (!statistics) continue;
    values.push(statistics.min, statistics.max);
    xs.push(columns[spec.xColumn][length - 1]);
  }
  const yRange = rangeOver(values.length > 0 ? values : [0], FLAT_SPAN_MM, 0.08);
  if (spec.isLive) xs.push(roundRangeOutwards(rangeOver(xs, 0)).max);
  return { x: rangeOver(xs, 0, 0.02), y: spec.isLive ? roundRangeOutwards(yRange) : yRange };
}

export function lineView(spec: LinePlotSpec): View & Axes {
  const whole = getFullViewport(spec);
  const viewport = spec.zoom ?? whole;
  const leastSpan = { x: X_AXES[spec.xColumn].leastSpan, y: spanOf(whole.y) / MOST_Y_ZOOM };
  return { ...axesFor(spec, viewport, spec.unit), viewport, whole, leastSpan };
}

const positionsInView = (series: Series, xColumn: XColumn, { viewport, frame }: View) =>
  thin(series, series.columns[xColumn], viewport.x, frame.right - frame.left);

export function linePlot(spec: LinePlotSpec): Drawing {
  const { width, height, included, excluded, sizeLimits, xColumn, selected } = spec;
  const view = lineView(spec);
  const placesOf = ({ columns }: Series, positions: number[]) =>
    positions.map((at) => view.place(columns[xColumn][at], columns.value[at]));

  const content: Shape[] = sizeLimits ? [limitLine(view, sizeLimits.lowerMm), limitLine(view, sizeLimits.upperMm)] : [];
  if (excluded?.length) {
    const places = placesOf(excluded, positionsInView(excluded, xColumn, view));
    content.push(path(dots(places, 2.2), { fill: Colors.faint }, 'excluded'));
  }
  const trace = tracePath(included, included.columns[xColumn], view.viewport, view.frame);
  const paint = { stroke: Colors.brand, strokeWidth: 1.8 * PATH_SCALE, transform: `scale(${1 / PATH_SCALE})` };
  content.push(path(trace, paint, 'line-trace'));
  if ((included.length * spanOf(view.viewport.x)) / spanOf(view.whole.x) <= MOST_DOTS) {
    const places = placesOf(included, positionsInView(included, xColumn, view));
    content.push(path(dots(places, 2.6), { fill: Colors.brand }));
  }
  if (selected) content.push(selectionMark(view.place(selected[xColumn], selected.value)));

  const xTicks = X_AXES[xColumn].ticks(view.viewport.x, Math.max(2, Math.floor(width / 80)));
  return { width, height, shapes: view.draw(xTicks, content) };
}

/** The drawn sample nearest to a touch. */
export function sampleOnLine(spec: LinePlotSpec, [touchX, touchY]: XY): Sample | null {
  const view = lineView(spec);
  const drawn = seriesOf(spec).flatMap((series) =>
    positionsInView(series, spec.xColumn, view).map((at) => series.at(at)),
  );
  const distance = (sample: Sample) => {
    const [x, y] = view.place(sample[spec.xColumn], sample.value);
    return Math.hypot(x - touchX, y - touchY);
  };
  return least(drawn, distance) ?? null;
}

/** Single readings come at the user's pace, so their times mean little. */
export const usualXColumn = ({ mode }: { mode: string }): XColumn => (mode === 'single' ? 'index' : 'tMs');
