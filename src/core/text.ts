export const NO_FIGURE = '–';

/** One spelling for text that people would call the same: `pump-07 ` and `PUMP-07`. */
export const fold = (text: string) => text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const joinDetails = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
