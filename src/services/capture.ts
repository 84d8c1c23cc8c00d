import type { Cancel } from '../core/clock';
import type { Position } from '../core/report/report';

export type PictureSource = 'camera' | 'library';

export interface PictureFormat {
  type: 'jpeg' | 'png';
  longestSide: number;
}

export interface Pictures {
  requestAccess(source: PictureSource): Promise<boolean>;
  /** A data URI, upright and without the original's metadata; null if the user cancels. */
  pick(source: PictureSource, format: PictureFormat): Promise<string | null>;
}

export interface DictationListener {
  onText(text: string, isFinal: boolean): void;
  onEnd(problem: string | null): void;
}

export interface Dictation {
  /** False without a recogniser, or once the user has said no. */
  isOffered(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Gives a way to stop; the last text and the end follow later. */
  listen(listener: DictationListener): Promise<Cancel>;
}

export interface Locator {
  requestAccess(): Promise<boolean>;
  /** May never settle. */
  locate(): Promise<Position>;
}
