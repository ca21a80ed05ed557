import { computed, makeObservable } from 'mobx';
import { rebased } from '../../domain/edits';
import { MOST_NOTES, NOTE_LIMIT, byPinThenAge, flattened, type NoteDraft } from '../../domain/notes';
import type { Note } from '../../domain/records/notes';
import { checkText, firstCharacters, type TextProblem } from '../../domain/text';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';

export type NoteProblem = TextProblem | { code: 'full' };

const NAME_LENGTH = 40;

/** Enough of a note to tell it from the others. */
export function noteName(note: Note): string {
  const line = flattened(note);
  const start = firstCharacters(line, NAME_LENGTH);
  return start === line ? line : `${start.trimEnd()}…`;
}

export class Notes {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed });
  }

  get all(): readonly Note[] {
    return [...this.board.records.notes.all].sort(byPinThenAge);
  }

  get isFull(): boolean {
    return this.board.records.notes.all.length >= MOST_NOTES;
  }

  /** Adds the note, or changes the one with this id. */
  save(id: string, form: NoteDraft, opened?: NoteDraft): Promise<Outcome<NoteProblem>> {
    const { records, clock } = this.board;
    return this.board.commit<NoteProblem>((writes) => {
      const old = records.notes.get(id);
      const draft = rebased(form, opened, old);
      const text = draft.text.trim();
      const problem = checkText(text, NOTE_LIMIT);
      if (problem) return problem;
      if (!old && this.isFull) return { code: 'full' };
      // The latest note comes first even if the clock has been put back.
      const latest = records.notes.all.reduce((time, note) => Math.max(time, note.updatedAt + 1), clock.now());
      const updatedAt = old?.text === text ? old.updatedAt : latest;
      writes.put('notes', { id, text, color: draft.color, pinned: draft.pinned, updatedAt });
    });
  }

  pin(id: string, pinned: boolean): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      const note = this.board.records.notes.get(id);
      if (note) writes.put('notes', { ...note, pinned });
    });
  }

  remove(note: Note): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: noteName(note), table: 'notes' }, (writes) => writes.remove('notes', note.id));
  }
}
