const files = new Map<string, Buffer>();
const directories = new Set<string>();

function listPaths(directory = '') {
  return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
}

function readBytes(path: string) {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`'${path}' does not exist`);
  }
  return bytes;
}

/** react-native-file-access's `FileSystem` in memory, with the stricter behavior of its two platforms. */
export const fakeFileSystem = {
  listPaths,
  readBytes,
  clearAll() {
    files.clear();
    directories.clear();
  },

  df: async () => ({ internal_free: 1e9, internal_total: 64e9 }),
  exists: async (path: string) => directories.has(path) || files.has(path),
  stat: async (path: string) => ({ size: readBytes(path).length }),
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`'${path}' already exists`);
    }
    directories.add(path);
  },
  async writeFile(path: string, text: string) {
    files.set(path, Buffer.from(text));
  },
  async appendFile(path: string, text: string) {
    files.set(path, Buffer.concat([readBytes(path), Buffer.from(text)]));
  },
  async mv(sourceDirectory: string, targetDirectory: string) {
    for (const path of listPaths(sourceDirectory)) {
      files.set(
        path.replace(sourceDirectory, targetDirectory),
        readBytes(path),
      );
      files.delete(path);
    }
    directories.add(targetDirectory);
  },
  async unlink(directory: string) {
    if (!directories.delete(directory)) {
      throw new Error(`Failed to unlink '${directory}'`);
    }
    listPaths(directory).forEach(path => files.delete(path));
  },
  /** Pads with NUL as on Android, and rejects a split character as on iOS. */
  async readFileChunk(
    path: string,
    offset: number,
    length: number,
    encoding = 'utf8',
  ) {
    const chunk = Buffer.alloc(length);
    readBytes(path).copy(chunk, 0, offset);
    return encoding === 'base64'
      ? chunk.toString('base64')
      : new TextDecoder('utf-8', { fatal: true }).decode(chunk);
  },
};
