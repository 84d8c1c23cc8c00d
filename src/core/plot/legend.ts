import { Colors } from '../../constants/Colors';
import { label, path, polyline, textWidth, type Drawing, type Paint, type Shape, type XY } from './shapes';

export interface LegendEntry {
  text: string;
  symbol(at: XY): Shape;
}

const ROW_HEIGHT = 18;
const SYMBOL_WIDTH = 22;

export const lineEntry = (text: string, paint: Paint): LegendEntry => ({
  text,
  symbol: ([x, y]) => path(polyline([x - 7, y], [x + 7, y]), paint),
});

/** Makes a drawing taller by a legend that wraps to its width. */
export function withLegend({ width, height, shapes }: Drawing, entries: LegendEntry[]): Drawing {
  let x = 0;
  let y = height + ROW_HEIGHT / 2 + 2;
  const legend = entries.flatMap(({ text, symbol }) => {
    const entryWidth = SYMBOL_WIDTH + textWidth(text);
    if (x > 0 && x + entryWidth > width) [x, y] = [0, y + ROW_HEIGHT];
    const drawn = [symbol([x + 10, y]), label(text, [x + SYMBOL_WIDTH, y], { textAnchor: 'start', fill: Colors.text })];
    x += entryWidth + 4;
    return drawn;
  });
  return { width, height: y + ROW_HEIGHT / 2, shapes: [...shapes, ...legend] };
}
