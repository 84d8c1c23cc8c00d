import type { Option } from '.';
import { Limits } from '../../constants/Limits';
import { RATES_HZ, STAGE_LABELS, type Stage } from '../../core/session';
import { ANGLE_INTERVALS } from '../../core/settings';
import type { Unit } from '../../core/units';

export const UNIT_OPTIONS: Option<Unit>[] = [
  ['mm', 'mm'],
  ['in', 'inch'],
];
export const DECIMALS_OPTIONS = Array.from({ length: Limits.decimals + 1 }, (_, count) => [count, `${count}`] as const);
export const RATE_OPTIONS = RATES_HZ.map((rate) => [rate, `${rate} Hz`] as const);
export const INTERVAL_OPTIONS = ANGLE_INTERVALS.map((deg) => [deg, `${deg}°`] as const);
export const STAGE_OPTIONS: Option<Stage | null>[] = [
  [null, 'Neither'],
  ['as-found', STAGE_LABELS['as-found']],
  ['as-left', STAGE_LABELS['as-left']],
];
