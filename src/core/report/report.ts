export interface Position {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface GaugeRecord {
  gaugeSerial: string;
  gaugeCalibratedOn: string;
}

export interface ReportOptions extends GaugeRecord {
  notes: string;
  signedBy: string;
  includeLine: boolean;
  includePolar: boolean;
  includeTir: boolean;
  includeLocation: boolean;
}

export const PICTURE_KINDS = ['photo', 'logo', 'signature'] as const;

/** What the user put into the Report Builder. The pictures are data URIs. */
export type ReportDraft = ReportOptions & Record<(typeof PICTURE_KINDS)[number], string | null>;

/** A saved report: a dated snapshot that owns its files. Paths are relative to the documents folder. */
export interface Report extends ReportOptions {
  id: string;
  /** The first of the sessions that it covers. */
  sessionId: string;
  createdAt: string;
  pdfPath: string;
  photoPath: string | null;
  logoPath: string | null;
  signaturePath: string | null;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
}
