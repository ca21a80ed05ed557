import { LIST_LIMITS, type ListProblem } from '../../domain/lists/items';
import type { ListName } from '../../domain/records/lists';
import { count, words } from './common';
import { listTileWords } from './listsTile';

export const listWords = {
  ...listTileWords,
  title: 'Lists',
  shareTitles: { shopping: 'Shopping list', todo: 'To-do list' },
  hints: { shopping: 'Tap a key, or type an item.', todo: 'Type what needs doing.' },
  addItem: 'Add item',
  item: 'Item',
  editItem: 'Edit item',
  send: 'Send',
  copy: 'Copy',
  copied: 'Copied. Paste it into a message.',
  notCopied: 'This device cannot copy by itself. Select the text and copy it.',
  clearDone: 'Clear done',
  doneItems: (n: number, list: ListName): string => `${count(n, 'done item')} from ${listTileWords.names[list]}`,
  cleared: (what: string): string => `Cleared ${what}`,
  keys: 'Shortcut keys',
  keysDetail: 'The groceries that one tap adds',
  editKeys: 'Edit keys',
  newKey: 'New key',
  keyLabel: 'Label',
  keyAdded: (label: string): string => `Added “${label}” as the last key`,
  renameKey: 'Rename key',
  reset: 'Reset to default',
  resetTitle: 'Reset the shortcut keys?',
  resetDetail: 'Your keys will be replaced by the starter set of 24.',
  resetConfirm: 'Reset',
  wasReset: 'The shortcut keys have been reset',
};

/** `what` completes "Enter …". */
export function listProblem(problem: ListProblem | { code: 'notSaved' }, what = 'an item'): string | null {
  switch (problem.code) {
    case 'full':
      return 'List is full – clear done items';
    case 'keysFull':
      return `There is room for ${LIST_LIMITS.keys} keys. Delete one first.`;
    case 'duplicate':
      return 'There is already a key with that label.';
    case 'notSaved':
      return null;
    default:
      return words.textProblem(problem, what);
  }
}
