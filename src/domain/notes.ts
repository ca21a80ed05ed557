import type { Note } from './records/notes';

export const NOTE_LIMIT = 500;
export const MOST_NOTES = 200;

export type NoteDraft = Pick<Note, 'text' | 'color' | 'pinned'>;

/** Pinned notes first, then the most recently written. */
export const byPinThenAge = (a: Note, b: Note): number => +b.pinned - +a.pinned || b.updatedAt - a.updatedAt;

/** A note on one line, for Home and for labels. */
export const flattened = (note: Note): string => note.text.replace(/\s*\n\s*/g, ' · ');
