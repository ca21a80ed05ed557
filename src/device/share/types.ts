export interface Share {
  /** Opens the system's share sheet. */
  text(text: string): Promise<'shared' | 'cancelled' | 'unsupported'>;
  copy(text: string): Promise<'copied' | 'unsupported'>;
}
