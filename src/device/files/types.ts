export interface PickedFile {
  readonly name: string;
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes any working copy. */
  release(): Promise<void>;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface Files {
  /** Any file may be chosen, since devices disagree about types. The caller judges the contents. */
  pick(): Promise<PickedFile | 'cancelled'>;
  /** Saves what `produce` writes, to wherever the family chooses. */
  save(name: string, mimeType: string, produce: (write: WriteChunk) => Promise<void>): Promise<'saved' | 'cancelled'>;
}
