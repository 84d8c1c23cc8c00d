import type { RateHz } from './session';
import type { Display } from './units';

export const ANGLE_INTERVALS = [10, 30, 45, 90] as const;
export type AngleInterval = (typeof ANGLE_INTERVALS)[number];

export interface Settings extends Display {
  defaultRateHz: RateHz;
  defaultThresholdMm: number;
  logoPath: string | null;
  company: string;
  polarIntervalDeg: AngleInterval;
  locationInReports: boolean;
  lastOperator: string;
}

export const DEFAULT_SETTINGS: Settings = {
  unit: 'mm',
  decimals: 3,
  defaultRateHz: 10,
  defaultThresholdMm: 0.05,
  logoPath: null,
  company: '',
  polarIntervalDeg: 30,
  locationInReports: true,
  lastOperator: '',
};
