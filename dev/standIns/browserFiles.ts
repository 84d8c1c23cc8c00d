import { createStore, delMany, get, keys, update } from 'idb-keyval';
import type { Folder } from '../../src/services/folder';

const store = createStore('runtrue-files', 'files');

export async function readBlob(uri: string) {
  const blob = await get<Blob>(uri, store);
  if (!blob) throw new Error(`No such file: ${uri}`);
  return blob;
}

const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const urisUnder = async (folderUri: string) =>
  (await keys<string>(store)).filter((uri) => uri.startsWith(`${folderUri}/`));

/** Files in IndexedDB, so that they outlast a reload. */
export function browserFolder(root: string): Folder {
  const uri = (path: string) => `${root}/${path}`;
  return {
    uri,
    exists: async (path) => (await get(uri(path), store)) !== undefined,
    readBase64: async (path) => base64Of(await readBlob(uri(path))),
    write(path, content, { encoding, append } = {}) {
      const part = encoding
        ? Uint8Array.from(atob(String(content)), (byte) => byte.charCodeAt(0))
        : (content as BlobPart);
      return update<Blob>(uri(path), (earlier) => new Blob(append && earlier ? [earlier, part] : [part]), store);
    },
    async list(folder) {
      const names = (await urisUnder(uri(folder))).map((inside) => inside.slice(uri(folder).length).split('/')[1]);
      return [...new Set(names)];
    },
    removeFolder: async (folder) => delMany(await urisUnder(uri(folder)), store),
  };
}
