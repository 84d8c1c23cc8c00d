import { Colors } from '../../constants/Colors';
import { formatMoment } from '../dates';
import type { Session } from '../session';
import type { Unit } from '../units';
import { axesFor, FLAT_SPAN_MM, LIMIT_PAINT, limitLine } from './axes';
import { lineEntry, withLegend } from './legend';
import { dots, path, polyline, type Drawing, type Size } from './shapes';
import { rangeOver } from './viewport';

const TIR_PAINT = { stroke: Colors.brand, strokeWidth: 2 };

/** TIR against date for one or more runs of a point, oldest first. */
export function trendPlot(sessions: Session[], size: Size, unit: Unit): Drawing {
  const runs = sessions.flatMap(({ startedAt, tir }) => (tir === null ? [] : [{ at: Date.parse(startedAt), tir }]));
  const latest = sessions[sessions.length - 1];
  const limits = latest.sizeLimits ? [] : [latest.thresholdMm];
  const ends = [...new Set([sessions[0].startedAt, latest.startedAt])];
  const viewport = {
    x: rangeOver(ends.map(Date.parse), 1000, 0.2),
    y: { min: 0, max: Math.max(FLAT_SPAN_MM, ...limits, ...runs.map(({ tir }) => tir)) * 1.15 },
  };
  const axes = axesFor(size, viewport, unit);
  const places = runs.map(({ at, tir }) => axes.place(at, tir));
  const shapes = axes.draw(
    ends.map((iso) => ({ at: Date.parse(iso), text: formatMoment(iso) })),
    [
      ...limits.map((mm) => limitLine(axes, mm)),
      path(polyline(...places), TIR_PAINT, 'trend'),
      path(dots(places, 4), { fill: Colors.brand }),
    ],
  );
  const entries = [lineEntry('TIR', TIR_PAINT), ...limits.map(() => lineEntry('Latest limit', LIMIT_PAINT))];
  return withLegend({ ...size, shapes }, entries);
}
