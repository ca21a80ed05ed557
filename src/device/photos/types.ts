/** The app's own photo storage. Names are bare file names, as `photoFiles` gives them. */
export interface Photos {
  /** Null if the file is missing. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
