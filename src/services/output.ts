import type { Paper } from '../core/report/paper';

export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Gives the PDF as base64. One at a time. */
export type RenderPdf = (html: string, paper: Paper) => Promise<string>;

/** None of these can tell whether the user went through with it, so the app never says "sent". */
export interface Outbox {
  canEmail(): Promise<boolean>;
  email(file: SharedFile, subject: string): Promise<void>;
  share(file: SharedFile): Promise<void>;
  print(file: SharedFile): Promise<void>;
}
