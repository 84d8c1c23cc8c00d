import { Colors } from '../../constants/Colors';
import { toRadians } from '../angles';

export type XY = readonly [x: number, y: number];

export interface Paint {
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  fill?: string;
  opacity?: number;
  transform?: string;
}

export interface PathShape extends Paint {
  kind: 'path';
  d: string;
  /** Names the part for tests. */
  id?: string;
}

export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  fontWeight?: 'bold';
  textAnchor: 'start' | 'middle' | 'end';
  id?: string;
}

export type Shape = PathShape | TextShape;

export interface Size {
  width: number;
  height: number;
}

/** A picture that the screen and the PDF both draw. Shapes use SVG's attribute names. */
export interface Drawing extends Size {
  shapes: Shape[];
}

const LABEL_SIZE = 11;

/** An estimate, since nothing here can measure a font. */
export const textWidth = (text: string) => text.length * LABEL_SIZE * 0.58;

const tidy = (value: number) => Math.round(value * 10) / 10;
const pair = ([x, y]: XY) => `${tidy(x)} ${tidy(y)}`;

export const path = (d: string, paint: Paint, id?: string): PathShape => ({
  kind: 'path',
  d,
  id,
  fill: 'none',
  ...paint,
});

/** Text whose middle, not its baseline, is at the given height. */
export function label(text: string, [x, y]: XY, style: Partial<TextShape> = {}): TextShape {
  const { fontSize = LABEL_SIZE } = style;
  const place = { x: tidy(x), y: tidy(y + fontSize * 0.36) };
  return { kind: 'text', text, ...place, fontSize, fill: Colors.muted, textAnchor: 'middle', ...style };
}

export const polyline = (...points: XY[]) => (points.length > 0 ? `M${points.map(pair).join('L')}` : '');
export const polygon = (...points: XY[]) => `${polyline(...points)}Z`;
export const box = (left: number, top: number, right: number, bottom: number) =>
  polygon([left, top], [right, top], [right, bottom], [left, bottom]);

/** Like a clock face: 0° at the top, rising clockwise. */
export const around = ([x, y]: XY, radius: number, deg: number): XY => [
  x + radius * Math.sin(toRadians(deg)),
  y - radius * Math.cos(toRadians(deg)),
];

/** In two halves, because one SVG arc cannot make a whole circle. */
export function arc(centre: XY, radius: number, fromDeg: number, toDeg: number) {
  const sweepTo = (deg: number) => `A${pair([radius, radius])} 0 0 1 ${pair(around(centre, radius, deg))}`;
  return `M${pair(around(centre, radius, fromDeg))}${sweepTo((fromDeg + toDeg) / 2)}${sweepTo(toDeg)}`;
}

export function circle([x, y]: XY, radius: number) {
  const r = tidy(radius);
  return `M${pair([x - r, y])}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0Z`;
}

export const dots = (points: XY[], radius: number) => points.map((point) => circle(point, radius)).join('');

export const triangle = (centre: XY, radius: number, pointingDeg: number) =>
  polygon(...[0, 120, 240].map((corner) => around(centre, radius, pointingDeg + corner)));

export const selectionMark = (at: XY) => path(circle(at, 7), { stroke: Colors.text, strokeWidth: 2 }, 'selection');
