export interface PickedPhoto {
  /** As the family knows it, for saying which was skipped. Empty where the picker does not tell. */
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
  /** `spoilt`: a tablet's picker gave up on the whole batch, as it does over one file that it cannot handle. */
  pick(): Promise<PickedPhoto[] | 'cancelled' | 'denied' | 'spoilt'>;
  /** An address to show a photo from, small or in full; null if its file is gone. */
  open(localUri: string, small: boolean): Promise<Picture | null>;
  /** Null if the file is missing. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** The id of the photo that the show had reached. It is no record: losing it loses only the place. */
  readBookmark(): Promise<string | null>;
  writeBookmark(id: string): Promise<void>;
}
