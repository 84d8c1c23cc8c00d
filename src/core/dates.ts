import { format } from 'date-fns/format';

export const formatDay = (iso: string) => format(iso, 'd MMM yyyy');
export const formatMoment = (iso: string) => format(iso, 'd MMM yyyy, HH:mm');
export const formatZonedMoment = (iso: string) => format(iso, "d MMM yyyy, HH:mm 'UTC'xxx");
export const formatFileMoment = (iso: string) => format(iso, 'yyyy-MM-dd_HHmm');

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 0:07, 12:30 or 1:02:03. */
export function formatDuration(ms: number) {
  const seconds = Math.round(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

export const formatSeconds = (ms: number) => `${(ms / 1000).toFixed(1)} s`;
