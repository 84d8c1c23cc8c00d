/** Implements the `Folder` interface in memory. */
export class MemoryDirectory {
  files = new Map();

  uri = (path) => path;
  exists = async (path) => this.files.has(path);
  readBase64 = async (path) => this.files.get(path).toString('base64');
  readText = (path) => this.files.get(path).toString();

  async write(path, content, { encoding, append } = {}) {
    const existingChunks = append ? [this.files.get(path)] : [];
    this.files.set(path, Buffer.concat([...existingChunks, Buffer.from(content, encoding)]));
  }

  async list(directory) {
    const childNames = this.findPaths(directory).map((path) => path.slice(directory.length).split('/')[1]);
    return [...new Set(childNames)];
  }

  async removeFolder(directory) {
    for (const path of this.findPaths(directory)) this.files.delete(path);
  }

  findPaths(directory) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
