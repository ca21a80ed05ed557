export interface PickedFile {
  readonly name: string;
  readonly size: number;
  /** Answers fewer bytes than asked for only at the end of the file. Android cannot read beyond 2 GiB. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes any working copy. It never rejects. */
  release(): Promise<void>;
}

/** Await each write before the next. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface Files {
  /**
   * Any file may be chosen, since devices disagree about types. The caller judges the contents.
   * Safari opens its picker only straight after a tap, so load this capability beforehand.
   */
  pick(): Promise<PickedFile | 'cancelled'>;
  /** Saves what `produce` writes, to wherever the family chooses. If `produce` rejects, so does this, and nothing is saved. */
  save(name: string, mimeType: string, produce: (write: WriteChunk) => Promise<void>): Promise<'saved' | 'cancelled'>;
}
