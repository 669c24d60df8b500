import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Files, PickedFile, TemporaryFile } from './Files';
import { readTextFile } from './readTextFile';

// On Android, react-native-share can share only from the cache directory.
const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/temporary-files`;
const PICKED_FILE_NAME = 'picked-file';
// Exceeds any single append.
const MIN_FREE_BYTE_COUNT = 25_000_000;

async function prepareTemporaryPath(name: string): Promise<string> {
  // On Android, `mkdir` rejects when the directory exists.
  if (!(await FileSystem.exists(TEMPORARY_DIRECTORY))) {
    await FileSystem.mkdir(TEMPORARY_DIRECTORY);
  }
  return `${TEMPORARY_DIRECTORY}/${name}`;
}

async function appendText(path: string, text: string): Promise<void> {
  // On iOS, `appendFile` crashes the app instead of rejecting when the disk is full.
  const { internal_free: freeByteCount } = await FileSystem.df();
  if (freeByteCount < MIN_FREE_BYTE_COUNT) {
    throw new Error(
      `Cannot append to ${path} with ${freeByteCount} bytes free`,
    );
  }
  await FileSystem.appendFile(path, text);
}

async function createTemporaryFile(name: string): Promise<TemporaryFile> {
  const path = await prepareTemporaryPath(name);
  await FileSystem.writeFile(path, '');
  return {
    appendText: text => appendText(path, text),
    async openShareSheet(mimeType) {
      const { success } = await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}

async function deleteTemporaryFiles(): Promise<void> {
  if (await FileSystem.exists(TEMPORARY_DIRECTORY)) {
    await FileSystem.unlink(TEMPORARY_DIRECTORY);
  }
}

/** Reads a local copy, because a cloud provider's `uri` may not support seeking. */
async function readPickedText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  }
  const copyPath = decodeURI(copy.localUri.replace(/^file:/, ''));
  // Moved, so that `deleteTemporaryFiles` finds the copy if the app is killed while reading.
  const uniqueDirectory = Util.dirname(copyPath);
  const directory = await prepareTemporaryPath(Util.basename(uniqueDirectory));
  await FileSystem.mv(uniqueDirectory, directory);
  return readTextFile(`${directory}/${PICKED_FILE_NAME}`).finally(() =>
    FileSystem.unlink(directory),
  );
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: mail and cloud apps relabel JSON, which would make a backup unselectable.
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? Util.basename(uri),
      byteCount: size ?? (await FileSystem.stat(uri)).size,
      readText: () => readPickedText(uri),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createNativeFiles(): Files {
  return { createTemporaryFile, deleteTemporaryFiles, pickFile };
}
