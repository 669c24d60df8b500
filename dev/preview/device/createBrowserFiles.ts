import type { Files, PickedFile } from '../../../src/platform/files/Files';

function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await openFileChooser();
  return file
    ? { name: file.name, byteCount: file.size, readText: () => file.text() }
    : null;
}

/** A download stands in for the share sheet, and the file chooser for the document picker. */
export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];

  function downloadFile(name: string, content: Blob): void {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(content);
    objectUrls.push(link.href);
    link.click();
  }

  return {
    pickFile,
    async createTemporaryFile(name) {
      const chunks: string[] = [];
      return {
        async appendText(text) {
          chunks.push(text);
        },
        async openShareSheet(mimeType) {
          downloadFile(name, new Blob(chunks, { type: mimeType }));
          return 'shared';
        },
      };
    },
    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
