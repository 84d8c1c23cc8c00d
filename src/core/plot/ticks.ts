import { range as steps, ticks, tickStep } from 'd3-array';
import { formatDuration } from '../dates';
import { formatLength, fromMm, toMm, type Unit } from '../units';
import { spanOf, type Range } from './viewport';

export interface Tick {
  at: number;
  text: string;
}

const CLOCK_STEPS_S = [15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200, 86_400, 259_200];

const decimalsOf = (step: number) => Math.max(0, -Math.floor(Math.log10(step) + 1e-9));

/** Ticks over a range of millimetres that are round in the unit shown. */
export function lengthTicks(range: Range, unit: Unit, count: number): Tick[] {
  const [min, max] = [fromMm(range.min, unit), fromMm(range.max, unit)];
  const decimals = decimalsOf(tickStep(min, max, count));
  return ticks(min, max, count)
    .map((value) => toMm(value, unit))
    .map((at) => ({ at, text: formatLength(at, { unit, decimals }) }));
}

/** Ticks over milliseconds: plain seconds in the first two minutes, then as a clock. */
export function timeTicks(range: Range, count: number): Tick[] {
  const [min, max] = [range.min / 1000, range.max / 1000];
  const rough = spanOf(range) / 1000 / count;
  const step = (rough > 10 && CLOCK_STEPS_S.find((seconds) => seconds >= rough)) || tickStep(min, max, count);
  const textOf = (seconds: number) => {
    const [whole, fraction] = seconds.toFixed(decimalsOf(step)).split('.');
    const rest = fraction ? `.${fraction}` : '';
    return max < 120 ? `${whole}${rest} s` : formatDuration(Number(whole) * 1000) + rest;
  };
  return steps(Math.ceil(min / step), Math.floor(max / step) + 1).map((n) => ({
    at: n * step * 1000,
    text: textOf(n * step),
  }));
}

/** Ticks over sample indexes, labelled from 1. */
export const sampleTicks = ({ min, max }: Range, count: number): Tick[] =>
  ticks(min + 1, max + 1, count)
    .filter((number) => Number.isInteger(number) && number > 0)
    .map((number) => ({ at: number - 1, text: String(number) }));
