export type ShareOutcome = 'shared' | 'cancelled';

export interface TemporaryFile {
  /** Writes UTF-8. */
  appendText(text: string): Promise<void>;
  openShareSheet(mimeType: string): Promise<ShareOutcome>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads UTF-8. The text may start with a byte-order mark. */
  readText(): Promise<string>;
}

export interface Files {
  /** Creates an empty file, or empties the one that has this `name`. */
  createTemporaryFile(name: string): Promise<TemporaryFile>;
  deleteTemporaryFiles(): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
