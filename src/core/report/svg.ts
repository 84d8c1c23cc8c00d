import type { Drawing, Shape } from '../plot/shapes';
import { markup } from './markup';

const NOT_ATTRIBUTES = ['kind', 'id', 'text'];

function element(shape: Shape) {
  const attributes = Object.entries(shape)
    .filter(([name, value]) => value !== undefined && !NOT_ATTRIBUTES.includes(name))
    .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return shape.kind === 'path' ? markup`<path${attributes}/>` : markup`<text${attributes}>${shape.text}</text>`;
}

export const svgOf = ({ width, height, shapes }: Drawing) =>
  markup`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"
    stroke-linejoin="round" stroke-linecap="round">${shapes.map(element)}</svg>`;
