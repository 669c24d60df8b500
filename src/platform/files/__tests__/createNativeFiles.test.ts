import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fakeFileSystem } from '../../../../test/fixtures/fakeFileSystem';
import { createNativeFiles } from '../createNativeFiles';
import { CHUNK_BYTE_COUNT } from '../readTextFile';

jest.mock('react-native-file-access', () => ({
  ...jest.requireActual('react-native-file-access/util'),
  Dirs: { CacheDir: '/cache' },
  FileSystem: require('../../../../test/fixtures/fakeFileSystem')
    .fakeFileSystem,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PICKED_URI = 'content://downloads/document/42';
const files = createNativeFiles();

async function pickFileWithText(text: string) {
  await fakeFileSystem.writeFile('/cache/5f0c/picked-file', text);
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: PICKED_URI, name: 'backup.json', size: 5 }]);
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: PICKED_URI,
      localUri: 'file:///cache/5f0c/picked-file',
    },
  ]);
  return files.pickFile();
}

beforeEach(() => fakeFileSystem.clearAll());

describe('temporary files', () => {
  it('appends to a file in the cache directory', async () => {
    const file = await files.createTemporaryFile('values.csv');

    await file.appendText('a,');
    await file.appendText('é');

    expect(
      String(fakeFileSystem.readBytes('/cache/temporary-files/values.csv')),
    ).toBe('a,é');
  });

  it('empties an earlier file with the same name', async () => {
    const earlierFile = await files.createTemporaryFile('values.csv');
    await earlierFile.appendText('a');

    await files.createTemporaryFile('values.csv');

    expect(
      fakeFileSystem.readBytes('/cache/temporary-files/values.csv'),
    ).toHaveLength(0);
  });

  it('rejects an append when the disk is full', async () => {
    const file = await files.createTemporaryFile('values.csv');
    jest
      .spyOn(fakeFileSystem, 'df')
      .mockResolvedValueOnce({ internal_free: 4096, internal_total: 64e9 });

    await expect(file.appendText('a')).rejects.toThrow('with 4096 bytes free');
  });

  it('deletes every temporary file', async () => {
    await files.createTemporaryFile('values.csv');
    await files.createTemporaryFile('backup.json');

    await files.deleteTemporaryFiles();

    expect(fakeFileSystem.listPaths()).toEqual([]);
  });

  it('deletes without an error when there is no file', async () => {
    await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});

describe('the share sheet', () => {
  it('receives the file URL and the MIME type', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'OK' });
    const file = await files.createTemporaryFile('values.csv');

    await file.openShareSheet('text/csv');

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/temporary-files/values.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it.each([
    ['shared', { success: true, message: 'OK' }],
    [
      'cancelled',
      { success: false, dismissedAction: true, message: 'CANCELED' },
    ],
  ])('reports %s', async (expectedOutcome, result) => {
    jest.mocked(Share.open).mockResolvedValue(result);
    const file = await files.createTemporaryFile('values.csv');

    expect(await file.openShareSheet('text/csv')).toBe(expectedOutcome);
  });
});

describe('the picker', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile()).toBeNull();
  });

  it('passes on any other failure', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('asks the file system for a size that the provider omits', async () => {
    await fakeFileSystem.writeFile(PICKED_URI, 'abc');
    jest
      .mocked(pick)
      .mockResolvedValue([
        { uri: PICKED_URI, name: 'backup.json', size: null },
      ]);

    expect(await files.pickFile()).toMatchObject({
      name: 'backup.json',
      byteCount: 3,
    });
  });

  it('reads the picked text', async () => {
    const file = await pickFileWithText('Café');

    expect(await file.readText()).toBe('Café');
  });

  it.each([1, 2, 3, 4])(
    'reads a character of which %i bytes are in the first chunk',
    async byteCount => {
      const prefix = 'a'.repeat(CHUNK_BYTE_COUNT - byteCount);
      const file = await pickFileWithText(`${prefix}🏃z`);

      expect((await file.readText()).slice(prefix.length)).toBe('🏃z');
    },
  );

  it('deletes its copy after reading', async () => {
    const file = await pickFileWithText('Café');

    await file.readText();

    expect(fakeFileSystem.listPaths()).toEqual([]);
  });

  it('rejects when the file cannot be copied', async () => {
    const file = await pickFileWithText('Café');
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri: PICKED_URI, copyError: 'No network' },
      ]);

    await expect(file.readText()).rejects.toThrow('No network');
  });
});
