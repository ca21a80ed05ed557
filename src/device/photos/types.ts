export interface PickedPhoto {
  /** As the family knows it, for saying which was skipped. */
  readonly name: string;
  /** Stores an upright copy of at most `LONGEST_SIDE` pixels. Rejects if storage fails. */
  keepAs(localUri: string): Promise<'kept' | 'unreadable'>;
}

export interface Picture {
  readonly uri: string;
  release(): void;
}

/** The app's own photo storage. Names are bare file names, as `photoFiles` gives them. */
export interface Photos {
  pick(): Promise<PickedPhoto[] | 'cancelled' | 'denied'>;
  /** An address to show a photo from, small or in full; null if its file is gone. */
  open(localUri: string, small: boolean): Promise<Picture | null>;
  /** Null if the file is missing. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
