import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from '../folder';

const folderAt = (root: Directory): Folder => ({
  uri: (path) => new File(root, path).uri,
  exists: async (path) => new File(root, path).exists,
  readBase64: (path) => new File(root, path).base64(),
  async write(path, content, options = {}) {
    const file = new File(root, path);
    if (!file.exists) file.create({ intermediates: true });
    file.write(content, options);
  },
  async list(folder) {
    const directory = new Directory(root, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async removeFolder(folder) {
    const directory = new Directory(root, folder);
    if (directory.exists) directory.delete();
  },
});

export const documents = folderAt(Paths.document);
export const cache = folderAt(Paths.cache);

/** Removes a library's working copy. Anything outside the cache is the user's own, and stays. */
export function discardCached(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
