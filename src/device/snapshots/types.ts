/** Keeps the daily snapshot where the loss of the database cannot reach it. */
export interface Snapshots {
  /** What is kept, newest first. The caller judges whether each is whole. */
  read(): Promise<Uint8Array[]>;
  /** If this rejects, or the app is killed meanwhile, the snapshot before it is still kept. */
  write(bytes: Uint8Array): Promise<void>;
}
