import type { Cell, Position } from '../../src/core/crankshaft/sheet';
import type { ShaftState } from './shaft';

const PIN_DEG: Record<Position, number> = { X: 210, P: 270, T: 0, S: 90, Y: 150 };

/** An engine that sags a little towards its middle. */
export function crankshaftAt({ crank, position }: Cell): ShaftState {
  const angleDeg = PIN_DEG[position];
  const radians = (angleDeg * Math.PI) / 180;
  const vertical = 0.02 * Math.sin(crank * 0.6) * Math.cos(radians);
  const horizontal = 0.007 * Math.cos(crank * 0.9) * Math.sin(radians);
  return { mm: Math.round((vertical + horizontal) * 1000) / 1000, angleDeg };
}
