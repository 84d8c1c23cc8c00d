const DEG_PER_SECOND = 36;
const PEAK_TO_PEAK_MM = 0.05;
const NOISE_MM = 0.0006;
const HIGH_SPOT_DEG = 40;

export interface ShaftState {
  mm: number;
  angleDeg: number;
}

/** A slightly bent shaft, turning steadily. It starts on its high spot, so every 5 s it is at a peak or a trough. */
export function shaftAt(elapsedMs: number): ShaftState {
  const turnedDeg = (elapsedMs / 1000) * DEG_PER_SECOND;
  const noise = (2 * Math.random() - 1) * NOISE_MM;
  return {
    mm: (PEAK_TO_PEAK_MM / 2) * Math.cos((turnedDeg * Math.PI) / 180) + noise,
    angleDeg: Math.round(HIGH_SPOT_DEG + turnedDeg) % 360,
  };
}

export const adapterLine = ({ mm, angleDeg }: ShaftState, isPressed: boolean) =>
  `V,${mm < 0 ? '-' : '+'}${Math.abs(mm).toFixed(4)},MM,A,${String(angleDeg).padStart(3, '0')},T,${Number(isPressed)}`;
