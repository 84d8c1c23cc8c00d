import { Colors } from '../../constants/Colors';
import type { MeasuredSession } from '../analysis/measurement';
import { runLabel } from '../describe/facts';
import type { AngleInterval } from '../settings';
import type { Unit } from '../units';
import { lineEntry, withLegend } from './legend';
import { polarGrid } from './polarGrid';
import { polarTrace } from './polarTrace';
import type { Drawing } from './shapes';

const COLOURS = [Colors.highlight, Colors.brand];

/** Two runs on one polar plot, each about its own mean level, since the gauge was set anew between them. */
export function overlayPlot(
  runs: MeasuredSession[],
  width: number,
  unit: Unit,
  interval: AngleInterval,
): Drawing | null {
  const traces = runs.map(({ session, measurement }, at) => {
    const level = measurement.runout.offset?.fit[0] ?? session.avg ?? 0;
    const degrees = measurement.included.degrees
      .list()
      .map(({ deg, mean, min, max }) => ({ deg, mean: mean - level, min: min - level, max: max - level }));
    return { session, degrees, colour: COLOURS[at] };
  });
  if (traces.some(({ degrees }) => degrees.length === 0)) return null;
  const values = traces.flatMap(({ degrees }) => degrees.flatMap(({ min, max }) => [min, max]));
  const grid = polarGrid(width, values, unit);
  const lines = traces.flatMap(({ session, degrees, colour }) =>
    polarTrace(grid, degrees, session.exclusions.arcs, colour),
  );
  const entries = traces.map(({ session, colour }) => lineEntry(runLabel(session), { stroke: colour, strokeWidth: 2 }));
  const tracePoints = traces.flatMap(({ degrees }) => degrees);
  return withLegend({ width, height: width, shapes: [...grid.draw(interval, tracePoints), ...lines] }, entries);
}
