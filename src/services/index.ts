import type { ComponentType } from 'react';
import type { Cancel, Clock } from '../core/clock';
import type { DemoLink } from './adapter/link';
import type { Radio } from './adapter/radio';
import type { OpenSocket } from './adapter/socket';
import type { Dictation, Locator, Pictures } from './capture';
import type { Folder } from './folder';
import type { Outbox, RenderPdf } from './output';
import type { SqlConnection } from './storage/Database';

export interface QrCameraProps {
  onText(text: string): void;
  onUnavailable(): void;
}

export interface SignaturePadProps {
  /** Called after each stroke, with a PNG data URI. */
  onChange(signature: string | null): void;
}

export interface PdfViewProps {
  uri: string;
  onError(error: unknown): void;
}

/** Everything that the app needs from the phone. An entry point hands it to `App`. */
export interface Services {
  clock: Clock;
  newId(): string;
  region: string | null;
  openDatabase(): Promise<SqlConnection>;
  documents: Folder;
  cache: Folder;
  radio: Radio;
  openSocket: OpenSocket;
  demo: DemoLink;
  pictures: Pictures;
  dictation: Dictation;
  locator: Locator;
  renderPdf: RenderPdf;
  outbox: Outbox;
  onForeground(listener: (isForeground: boolean) => void): Cancel;
  keepAwake(): Cancel;
  hapticTick(): void;
  openSettings(): Promise<void>;
  QrCamera: ComponentType<QrCameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfView: ComponentType<PdfViewProps>;
}
