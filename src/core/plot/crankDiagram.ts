import { Colors } from '../../constants/Colors';
import { turningOrder, type CrankSheet, type Position } from '../crankshaft/sheet';
import { arc, around, circle, label, path, polyline, triangle, type Drawing, type XY } from './shapes';

/** Looking forward, so port is on the left. The connecting rod keeps the pin 30° from the bottom. */
const STOPS_DEG = [-150, -90, 0, 90, 150];

/** The crank seen from its end, with the pin at the position to be read next. */
export function crankDiagram(sheet: CrankSheet, next: Position | null, side: number): Drawing {
  const centre: XY = [side / 2, side / 2];
  const radius = side / 2 - 17;
  const way = sheet.firstSide === 'port' ? 1 : -1;
  const order = turningOrder(sheet);
  const nextStep = next ? order.indexOf(next) : order.length;
  const stops = STOPS_DEG.map((deg) => around(centre, radius, deg * way));
  const arrows = [-45, 45].map((deg) => triangle(around(centre, radius, deg), 5, deg + 90 * way));

  const pins = order.flatMap((position, step) => {
    const isNext = step === nextStep;
    const fill = isNext ? Colors.brand : step < nextStep ? Colors.brandTint : Colors.surface;
    const stroke = step <= nextStep ? Colors.brand : Colors.faint;
    const ink = isNext ? Colors.surface : Colors.text;
    return [
      path(circle(stops[step], isNext ? 15 : 11), { fill, stroke, strokeWidth: 1.5 }),
      label(position, stops[step], { fontSize: isNext ? 17 : 12, fontWeight: 'bold', fill: ink }),
    ];
  });
  const shapes = [
    path(arc(centre, radius, -150, 150), { stroke: Colors.faint, strokeWidth: 1.5 }),
    path(arrows.join(''), { fill: Colors.faint }),
    path(polyline(centre, stops[nextStep] ?? centre), { stroke: Colors.band, strokeWidth: 33 }),
    path(circle(centre, 11), { fill: Colors.faint }),
    ...pins,
  ];
  return { width: side, height: side, shapes };
}
