/** Called between slices of long work with the share done; the work waits for it, which lets the screen draw. */
export type Breather = (done: number) => Promise<void>;

const SLICE_SAMPLES = 12_000;

export async function inSlices(count: number, breathe: Breather, work: (from: number, to: number) => unknown) {
  for (let from = 0; from < count; from += SLICE_SAMPLES) {
    if (from > 0) await breathe(from / count);
    await work(from, Math.min(count, from + SLICE_SAMPLES));
  }
}
