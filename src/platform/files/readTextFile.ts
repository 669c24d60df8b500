import { FileSystem } from 'react-native-file-access';

export const CHUNK_BYTE_COUNT = 4_000_000;

const MAX_CHARACTER_BYTE_COUNT = 4;
const NON_CONTINUATION_BYTE = /[^\x80-\xBF]/;

/** Returns the first offset from `offset` on at which a UTF-8 character starts. */
async function findCharacterStart(
  path: string,
  offset: number,
): Promise<number> {
  const base64 = await FileSystem.readFileChunk(
    path,
    offset,
    MAX_CHARACTER_BYTE_COUNT,
    'base64',
  );
  const bytes = atob(base64);
  const index = bytes.search(NON_CONTINUATION_BYTE);
  return offset + (index === -1 ? bytes.length : index);
}

/** Reads in chunks, because `readFile` holds a file twice on Android's small Java heap. */
export async function readTextFile(path: string): Promise<string> {
  const { size } = await FileSystem.stat(path);
  const chunks: string[] = [];
  let offset = 0;
  while (offset < size) {
    // Android pads a chunk that reaches past the end of the file with NUL.
    const endOffset =
      size - offset > CHUNK_BYTE_COUNT
        ? await findCharacterStart(path, offset + CHUNK_BYTE_COUNT)
        : size;
    chunks.push(
      await FileSystem.readFileChunk(path, offset, endOffset - offset),
    );
    offset = endOffset;
  }
  return chunks.join('');
}
