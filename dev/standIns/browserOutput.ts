import type { Outbox, RenderPdf, SharedFile } from '../../src/services/output';
import { readBlob } from './browserFiles';
import { companionAddress } from './companionAddress';
import type { Rig } from './Rig';

async function download({ uri, name, mimeType }: SharedFile) {
  const href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const downloadOutbox = (rig: Rig): Outbox => ({
  canEmail: async () => !rig.is('noMail'),
  email: download,
  share: download,
  print: download,
});

export const renderPdf: RenderPdf = async (html) => {
  const response = await fetch(`http://${companionAddress}/print`, { method: 'POST', body: html });
  if (!response.ok) throw new Error(await response.text());
  return response.text();
};
