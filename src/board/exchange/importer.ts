import { action, makeObservable, observableRef } from 'mobx';
import type { PickedFile } from '../../device/files/types';
import { IMPORT_LIMITS, RefusedFile, type FileProblem, type Steps } from '../../domain/exchange/incoming';
import { readIncoming } from '../../formats/readIncoming';
import { exchangeWords as say } from '../../i18n/en/exchange';
import type { Board } from '../board';
import { BirthdayImport } from './birthdayImport';
import { CalendarImport } from './calendarImport';
import { FilePicker } from './filePicker';

export type Stage =
  | { readonly at: 'start' }
  | { readonly at: 'reading'; readonly file: string; readonly done: number }
  | { readonly at: 'refused'; readonly file: string; readonly problem: FileProblem | 'unreadable' }
  | { readonly at: 'calendars'; readonly job: CalendarImport }
  | { readonly at: 'birthdays'; readonly job: BirthdayImport };

const READ_BYTES = 1024 * 1024;
/** How long reading may hold the thread before a tap on Cancel gets its turn. */
const SLICE_MS = 50;
const READ_SHARE = 0.1;

/** Takes a picked file as far as its preview. Nothing is stored until the preview's job is told to. */
export class Importer {
  stage: Stage = { at: 'start' };
  private current: PickedFile | null = null;

  constructor(private readonly board: Board) {
    makeObservable<Importer, 'show'>(this, { stage: observableRef, show: action });
  }

  async choose(): Promise<void> {
    if (await this.board.get(FilePicker).pick()) await this.readPicked();
  }

  async readPicked(): Promise<void> {
    const file = this.board.get(FilePicker).take();
    if (!file) return;
    this.current = file;
    const stage = await this.board.presence
      .during(() => this.read(file))
      .catch((error: unknown): Stage => {
        if (!(error instanceof RefusedFile)) console.warn('Import failed', error);
        return { at: 'refused', file: file.name, problem: error instanceof RefusedFile ? error.problem : 'unreadable' };
      });
    if (stage && this.current === file) this.show(stage);
    await file.release();
  }

  cancel(): void {
    this.current = null;
    this.show({ at: 'start' });
  }

  /** Null if cancelled. */
  private async read(file: PickedFile): Promise<Stage | null> {
    if (file.size > IMPORT_LIMITS.bytes) throw new RefusedFile('tooBig');
    const contents = new Uint8Array(file.size);
    for (let at = 0; at < file.size; at += READ_BYTES) {
      if (!this.report(file, (at / file.size) * READ_SHARE)) return null;
      contents.set(await file.read(at, Math.min(READ_BYTES, file.size - at)), at);
    }
    const { zone, today } = this.board.clock;
    const incoming = await this.run(file, readIncoming(file.name, contents, { zone, today, untitled: say.untitled }));
    if (!incoming) return null;
    if (incoming.kind === 'contacts') return { at: 'birthdays', job: new BirthdayImport(this.board, incoming) };
    return { at: 'calendars', job: await CalendarImport.of(this.board, incoming.calendars) };
  }

  private async run<T>(file: PickedFile, steps: Steps<T>): Promise<T | null> {
    const { system } = this.board;
    let since = system.monotonic();
    while (this.current === file) {
      const step = steps.next();
      if (step.done) return step.value;
      if (system.monotonic() - since < SLICE_MS) continue;
      this.report(file, READ_SHARE + step.value * (1 - READ_SHARE));
      await new Promise<void>((resume) => setTimeout(resume, 0));
      since = system.monotonic();
    }
    return null;
  }

  /** False once the file is no longer wanted. */
  private report(file: PickedFile, done: number): boolean {
    if (this.current === file) this.show({ at: 'reading', file: file.name, done });
    return this.current === file;
  }

  private show(stage: Stage): void {
    this.stage = stage;
  }
}
