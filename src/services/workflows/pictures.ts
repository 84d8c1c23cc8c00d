import { Limits } from '../../constants/Limits';
import type { PictureFormat } from '../capture';
import type { Folder } from '../folder';
import type { Runtime } from '../runtime';
import { LOGO } from './folders';

export const PHOTO_FORMAT: PictureFormat = { type: 'jpeg', longestSide: Limits.pictureSide };
/** PNG keeps a logo's transparency. */
export const LOGO_FORMAT: PictureFormat = { type: 'png', longestSide: 600 };

/** Stores a data URI as `stem` with the right ending, and gives that path. */
export async function savePicture(folder: Folder, stem: string, dataUri: string) {
  const path = `${stem}.${dataUri.startsWith('data:image/png') ? 'png' : 'jpg'}`;
  await folder.write(path, dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
  return path;
}

/** Returns the file at `logoPath` as a data URI, or null if `logoPath` is null or the file is missing. */
export async function loadLogo({ documents }: Runtime, logoPath: string | null) {
  if (logoPath === null || !(await documents.exists(logoPath))) return null;
  return `data:image/${LOGO_FORMAT.type};base64,${await documents.readBase64(logoPath)}`;
}

export async function saveLogo({ documents, settings }: Runtime, logo: string | null) {
  await settings.update({ logoPath: logo && (await savePicture(documents, `${LOGO}/logo`, logo)) });
  if (logo === null) await documents.removeFolder(LOGO);
}
