export const TURN_DEG = 360;

export const wrapDeg = (deg: number) => ((deg % TURN_DEG) + TURN_DEG) % TURN_DEG;
export const toRadians = (deg: number) => (deg * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** The shorter way round from one angle to the next, signed. */
export const stepDeg = (from: number, to: number) => 180 - wrapDeg(180 - (to - from));

export const steppedAngle = (index: number, steps: number) => wrapDeg(Math.round((index * TURN_DEG) / steps));
