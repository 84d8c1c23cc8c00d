import { Limits } from '../../constants/Limits';
import { isReadingLine } from './parseLine';

/** Cuts a stream of text into lines, holding no more than one line's worth of it. */
export class LineFramer {
  private pending = '';
  private skipping = false;

  constructor(private readonly onLine: (line: string) => void) {}

  push(text: string) {
    text.split(/[\r\n]/).forEach((piece, at) => {
      if (at > 0) this.endLine();
      this.append(piece);
    });
  }

  /** For Bluetooth, where a notification that makes a whole reading needs no line end. */
  pushNotification(text: string) {
    if (isReadingLine(text)) this.endLine();
    this.push(text);
    if (isReadingLine(this.pending)) this.endLine();
  }

  private append(piece: string) {
    if (this.skipping) return;
    this.pending += piece.slice(0, Limits.lineLength + 1 - this.pending.length);
    if (this.pending.length <= Limits.lineLength) return;
    // Its head goes on, to be counted as one bad line; its tail must not be read as a line of its own.
    this.endLine();
    this.skipping = true;
  }

  private endLine() {
    const line = this.pending;
    this.pending = '';
    this.skipping = false;
    if (line.trim() !== '') this.onLine(line);
  }
}
