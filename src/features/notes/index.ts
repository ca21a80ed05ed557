import { loadable } from '../../ui/loadable';
import type { Screens } from '../../ui/navigation';

export { NotesTile } from './NotesTile';

export const screens: Screens<'Notes' | 'NoteEditor'> = {
  Notes: loadable(async () => (await import('./NotesScreen')).NotesScreen),
  NoteEditor: loadable(async () => (await import('./NoteEditor')).NoteEditor),
};
