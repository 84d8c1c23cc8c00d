import { greatest, least, range as steps } from 'd3-array';
import { Colors } from '../../constants/Colors';
import { fitAt } from '../analysis/harmonics';
import type { MeasuredSession } from '../analysis/measurement';
import { TURN_DEG } from '../angles';
import { limitText, readingText } from '../describe/figures';
import type { Degree } from '../recording/DegreeBins';
import { NO_ANGLE, type Series } from '../recording/Series';
import type { Sample, Session } from '../session';
import type { AngleInterval } from '../settings';
import { lineEntry, withLegend, type LegendEntry } from './legend';
import { polarGrid, type PolarGrid } from './polarGrid';
import { polarTrace } from './polarTrace';
import { around, box, circle, dots, path, polygon, polyline, selectionMark, triangle } from './shapes';
import type { Drawing, Shape, XY } from './shapes';
import { clamp, spanOf, type Range } from './viewport';

export interface PolarPlotSpec extends MeasuredSession {
  width: number;
  intervalDeg: AngleInterval;
  /** Takes the eccentricity out, which leaves the part's own shape. */
  centred?: boolean;
  selected?: Sample | null;
}

interface Layer {
  shapes: Shape[];
  entry: LegendEntry;
}

/** A band much wider than the trace would flatten it, so the scale then leaves the band's edges out. */
const WIDEST_BAND_IN_TIRS = 3;
const FIT_PAINT = { stroke: Colors.highlight, strokeWidth: 1.2, strokeDasharray: '4 3' };

function bandOf({ sizeLimits, min, max, thresholdMm }: Session): Range | null {
  if (sizeLimits) return { min: sizeLimits.lowerMm, max: sizeLimits.upperMm };
  if (min === null || max === null) return null;
  return { min: (min + max - thresholdMm) / 2, max: (min + max + thresholdMm) / 2 };
}

function layOut({ session, measurement, width, centred }: PolarPlotSpec) {
  const { offset } = measurement.runout;
  const removed = centred && offset ? [0, offset.fit[1], offset.fit[2]] : [];
  const shifts = steps(TURN_DEG).map((deg) => fitAt(removed, deg));
  const shifted = ({ degrees }: Series) =>
    degrees.list().map(({ deg, mean, min, max }) => {
      const shift = shifts[deg];
      return { deg, mean: mean - shift, min: min - shift, max: max - shift };
    });
  const included = shifted(measurement.included);
  const excluded = shifted(measurement.excluded);
  const band = centred ? null : bandOf(session);
  // The scale follows the included samples, since a keyway's depth would flatten them too.
  const values = (included.length > 0 ? included : excluded).flatMap(({ min, max }) => [min, max]);
  if (band && (session.sizeLimits || spanOf(band) <= WIDEST_BAND_IN_TIRS * (session.tir ?? 0))) {
    values.push(band.min, band.max);
  }
  const grid = polarGrid(width, values, session.unit);
  const radiusOf = (mm: number) => clamp(grid.radiusOf(mm), grid.outerRadius / 5, grid.outerRadius + 5);
  return { grid, included, excluded, band, shifts, radiusOf };
}

function bandLayer({ centre, range, radiusOf }: PolarGrid, band: Range, session: Session): Layer {
  const [inner, outer] = [band.min, band.max].map((mm) => radiusOf(clamp(mm, range.min, range.max)));
  const edges = [band.min, band.max].filter((mm) => mm >= range.min && mm <= range.max);
  const edgePaint = { stroke: Colors.pass, strokeWidth: 0.8 };
  return {
    shapes: [
      path(circle(centre, (inner + outer) / 2), { stroke: Colors.passTint, strokeWidth: outer - inner }, 'band'),
      path(edges.map((mm) => circle(centre, radiusOf(mm))).join(''), edgePaint),
    ],
    entry: {
      text: `Limit ${limitText(session)}`,
      symbol: ([x, y]) => path(box(x - 7, y - 4, x + 7, y + 4), { ...edgePaint, fill: Colors.passTint }),
    },
  };
}

function extremeLayers(grid: PolarGrid, degrees: Degree[], { session, centred }: PolarPlotSpec): Layer[] {
  const highest = greatest(degrees, ({ max }) => max);
  const lowest = least(degrees, ({ min }) => min);
  if (!highest || !lowest) return [];
  const layer = (name: string, deg: number, mm: number, pointingDeg: number, fill: string): Layer => {
    const symbol = (at: XY) => path(triangle(at, 6.5, pointingDeg), { fill, stroke: Colors.surface, strokeWidth: 1 });
    const text = `${name} ${readingText(mm, session)} at ${deg}°`;
    return { shapes: [symbol(grid.place(deg, mm))], entry: { text, symbol } };
  };
  return [
    layer(centred ? 'Peak' : 'Max', highest.deg, highest.max, 0, Colors.text),
    layer(centred ? 'Valley' : 'Min', lowest.deg, lowest.min, 180, Colors.accent),
  ];
}

function fitLayers(grid: PolarGrid, shifts: number[], { measurement, centred }: PolarPlotSpec): Layer[] {
  const { offset } = measurement.runout;
  if (!offset) return [];
  const { min, max } = grid.range;
  const curve = steps(0, TURN_DEG, 3).map((deg) =>
    grid.place(deg, clamp(fitAt(offset.fit, deg) - shifts[deg], min, max)),
  );
  const fit = { shapes: [path(polygon(...curve), FIT_PAINT, 'fit')], entry: lineEntry('Fit', FIT_PAINT) };
  const deg = offset.highSpotDeg;
  if (centred || deg === null) return [fit];
  const paint = { stroke: Colors.highlight, strokeWidth: 1.8, fill: Colors.highlight };
  const arrow = polyline(grid.place(deg, min), grid.place(deg, max)) + triangle(grid.place(deg, max), 4, deg);
  return [fit, { shapes: [path(arrow, paint, 'high-spot')], entry: lineEntry(`High spot ${deg}°`, paint) }];
}

/** Null if no sample has an angle. */
export function polarPlot(spec: PolarPlotSpec): Drawing | null {
  const { session, measurement, width, intervalDeg, selected } = spec;
  if (measurement.all.degrees.size === 0) return null;
  const { grid, included, excluded, band, shifts, radiusOf } = layOut(spec);
  const place = (deg: number, mm: number) => around(grid.centre, radiusOf(mm), deg);

  const behind = band ? [bandLayer(grid, band, session)] : [];
  const fitted = fitLayers(grid, shifts, spec);
  const inFront = extremeLayers(grid, included, spec);
  if (excluded.length > 0) {
    const grey = (places: XY[], id?: string) => path(dots(places, 2.2), { fill: Colors.faint }, id);
    const places = excluded.flatMap(({ deg, min, max }) => [place(deg, min), place(deg, max)]);
    inFront.push({ shapes: [grey(places, 'excluded')], entry: { text: 'Excluded', symbol: (at) => grey([at]) } });
  }
  const shapes = [
    ...behind.flatMap((layer) => layer.shapes),
    ...grid.draw(intervalDeg, included),
    ...fitted.flatMap((layer) => layer.shapes),
    ...(included.length > 0 ? polarTrace(grid, included, session.exclusions.arcs, Colors.brand) : []),
    ...inFront.flatMap((layer) => layer.shapes),
  ];
  if (selected && selected.angleDeg !== null) {
    shapes.push(selectionMark(place(selected.angleDeg, selected.value - shifts[selected.angleDeg])));
  }
  const entries = [...inFront, ...fitted, ...behind].map(({ entry }) => entry);
  return withLegend({ width, height: width, shapes }, entries);
}

/** The sample drawn nearest to a touch. */
export function sampleOnPolar(spec: PolarPlotSpec, [touchX, touchY]: XY): Sample | null {
  const { all } = spec.measurement;
  const { angleDeg, value } = all.columns;
  const { grid, shifts, radiusOf } = layOut(spec);
  const touch = [touchX - grid.centre[0], touchY - grid.centre[1]];
  const alongSpoke = steps(TURN_DEG)
    .map((deg) => around([0, 0], 1, deg))
    .map(([x, y]) => x * touch[0] + y * touch[1]);
  let nearest = -1;
  let best = Infinity;
  for (let at = 0; at < all.length; at++) {
    const deg = angleDeg[at];
    if (deg === NO_ANGLE) continue;
    // The squared distance, less the part that is the same for every sample.
    const radius = radiusOf(value[at] - shifts[deg]);
    const score = radius * (radius - 2 * alongSpoke[deg]);
    if (score < best) [nearest, best] = [at, score];
  }
  return nearest < 0 ? null : all.at(nearest);
}
