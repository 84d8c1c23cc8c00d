import { LineFramer } from '../../../core/adapter/LineFramer';
import { isReadingLine } from '../../../core/adapter/parseLine';
import type { Characteristic } from '../radio';
import type { Peripheral } from './profile';

/** Listens to every candidate until one yields a reading, then keeps to that one. */
export function listenForText(peripheral: Peripheral, ...candidates: Characteristic[]) {
  let kept = candidates.length === 1 ? candidates[0] : null;
  for (const candidate of candidates) {
    const framer = new LineFramer((line) => {
      if (kept === null && isReadingLine(line)) kept = candidate;
      // Until then all lines pass, so that the monitor can show an unknown format.
      if (kept === null || kept === candidate) peripheral.sendLine(line);
    });
    peripheral.listen(
      candidate,
      (bytes) => framer.pushNotification(bytes),
      () => kept === candidate,
    );
  }
}
