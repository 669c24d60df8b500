export interface Widgets {
  /** Stores the snapshot where the widgets read it, and reloads them. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}
