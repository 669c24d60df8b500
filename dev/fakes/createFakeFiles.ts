import type {
  Files,
  PickedFile,
  ShareOutcome,
} from '../../src/platform/files/Files';

interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FakeFiles extends Files {
  /** Oldest first. */
  sharedFiles: SharedFile[];
  listTemporaryFileNames(): string[];
  /** Null makes the user cancel the picker. */
  setPickedFile(file: PickedFile | null): void;
  setShareOutcome(outcome: ShareOutcome): void;
  failWrites(): void;
}

export function createPickedFile(
  text: string,
  name = 'backup.json',
): PickedFile {
  return { name, byteCount: new Blob([text]).size, readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  const temporaryFileNames = new Set<string>();
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let shareOutcome: ShareOutcome = 'shared';
  let isFailing = false;

  return {
    async createTemporaryFile(name) {
      const chunks: string[] = [];
      temporaryFileNames.add(name);
      return {
        async appendText(text) {
          if (isFailing) {
            throw new Error(`Injected write failure for ${name}`);
          }
          chunks.push(text);
        },
        async openShareSheet(mimeType) {
          if (shareOutcome === 'shared') {
            sharedFiles.push({ name, mimeType, text: chunks.join('') });
          }
          return shareOutcome;
        },
      };
    },
    deleteTemporaryFiles: async () => temporaryFileNames.clear(),
    pickFile: async () => pickedFile,
    sharedFiles,
    listTemporaryFileNames: () => [...temporaryFileNames],
    setPickedFile(file) {
      pickedFile = file;
    },
    setShareOutcome(outcome) {
      shareOutcome = outcome;
    },
    failWrites() {
      isFailing = true;
    },
  };
}
