/** In the cache: files on their way to another app. */
export const OUTGOING = 'outgoing';
/** In the documents: a folder for each saved report, named by its id. */
export const REPORTS = 'reports';
/** In the documents: the logo chosen in Settings. */
export const LOGO = 'logo';
