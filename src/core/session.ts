import type { CrankSheet } from './crankshaft/sheet';
import type { Display, Unit } from './units';

export type Mode = 'continuous' | 'single';
export const RATES_HZ = [10, 5, 1] as const;
export type RateHz = (typeof RATES_HZ)[number];
export type Source = 'ble' | 'wifi' | 'demo' | 'typed';
export type Stage = 'as-found' | 'as-left';
export type EndReason = 'stopped' | 'turn' | 'sheet-full' | 'dropout' | 'limit' | 'interrupted';
export const TRIGGERS = ['timer', 'app', 'device', 'typed'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const STAGE_LABELS: Record<Stage, string> = { 'as-found': 'As found', 'as-left': 'As left' };

export interface Sample {
  index: number;
  tMs: number;
  /** Millimetres. */
  value: number;
  angleDeg: number | null;
  trigger: Trigger;
}

export interface SizeLimits {
  lowerMm: number;
  upperMm: number;
}

/** What the user set before the first sample. Stored samples already have it applied. */
export interface Datum {
  zeroMm: number | null;
  markDeg: number | null;
  reversed: boolean;
}

/** From one angle upwards to the other, both included; it may pass through 0°. */
export interface Arc {
  fromDeg: number;
  toDeg: number;
}

export interface Exclusions {
  indexes: number[];
  arcs: Arc[];
}

export interface SessionDetails {
  name: string;
  machineId: string;
  operator: string;
  company: string;
  point: string;
  stage: Stage | null;
}

export interface SessionSetup extends SessionDetails, Display {
  mode: Mode;
  rateHz: RateHz;
  thresholdMm: number;
  autoStopTurn: boolean;
  /** Equal steps round the turn, which stand in for a tilt sensor. */
  steps: number | null;
  sizeLimits: SizeLimits | null;
  /** Present on a crankshaft deflection, which keeps its readings here instead of in samples. */
  sheet: CrankSheet | null;
}

/** Figures kept on the session row, so that lists need no samples. All but the first two skip excluded samples. */
export interface Summary {
  sampleCount: number;
  angleStartDeg: number | null;
  includedCount: number;
  max: number | null;
  min: number | null;
  avg: number | null;
  tir: number | null;
  /** 360 for a full turn; null without angles. */
  coveredDeg: number | null;
  eccentricity: number | null;
  highSpotDeg: number | null;
}

export interface Origin {
  source: Source;
  deviceId: string;
  deviceName: string;
}

export interface Session extends SessionSetup, Summary, Origin {
  id: string;
  state: 'recording' | 'paused' | 'complete';
  startedAt: string;
  endedAt: string | null;
  endReason: EndReason | null;
  durationMs: number;
  /** The largest rotation between consecutive samples of a continuous recording. */
  maxStepDeg: number;
  /** The time for which a continuous recording had no value to sample. */
  missedMs: number;
  datum: Datum;
  /** The unit that the user confirmed for a gauge that sends none. */
  gaugeUnit: Unit | null;
  channel: string | null;
  exclusions: Exclusions;
}

export type CrankSession = Session & { sheet: CrankSheet };

export const NO_DATUM: Datum = { zeroMm: null, markDeg: null, reversed: false };
export const TYPED_ORIGIN: Origin = { source: 'typed', deviceId: 'typed', deviceName: 'Typed readings' };

export const isCrankSession = (session: Session): session is CrankSession => session.sheet !== null;
export const isDemo = (session: Origin) => session.source === 'demo';

/** Returns `point`, or `name` if the session has no measuring point. */
export const getPointName = ({ point, name }: SessionDetails) => point || name;

export function newSession(id: string, setup: SessionSetup, origin: Origin, startedAt: Date): Session {
  return {
    ...setup,
    ...origin,
    id,
    state: 'recording',
    startedAt: startedAt.toISOString(),
    endedAt: null,
    endReason: null,
    durationMs: 0,
    maxStepDeg: 0,
    missedMs: 0,
    datum: NO_DATUM,
    gaugeUnit: null,
    channel: null,
    exclusions: { indexes: [], arcs: [] },
    sampleCount: 0,
    angleStartDeg: null,
    includedCount: 0,
    max: null,
    min: null,
    avg: null,
    tir: null,
    coveredDeg: null,
    eccentricity: null,
    highSpotDeg: null,
  };
}
