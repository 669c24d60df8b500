import type { Clipboard } from '../../src/platform/clipboard/Clipboard';

export interface FakeClipboard extends Clipboard {
  getText(): string;
}

export function createFakeClipboard(): FakeClipboard {
  let copiedText = '';
  return {
    getText: () => copiedText,
    copyText(text) {
      copiedText = text;
    },
  };
}
