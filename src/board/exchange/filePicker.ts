import type { PickedFile } from '../../device/files/types';
import type { Board } from '../board';

/** Holds a picked file from the tap in Settings until the import code has loaded and takes it. */
export class FilePicker {
  private picked: PickedFile | null = null;
  private open = false;

  constructor(private readonly board: Board) {}

  /** Safari opens a picker only straight after a tap, so the capability must be there beforehand. */
  prepare(): void {
    // A failure shows when the family taps.
    this.board.capability('files').catch(() => {});
  }

  /** True if a file was chosen. */
  async pick(): Promise<boolean> {
    if (this.open) return false;
    this.open = true;
    const file = await this.board.presence.during(() => this.board.use('files', (files) => files.pick()));
    this.open = false;
    if (typeof file === 'string') return false;
    void this.picked?.release();
    this.picked = file;
    return true;
  }

  /** The taker releases the file. */
  take(): PickedFile | null {
    const { picked } = this;
    this.picked = null;
    return picked;
  }
}
