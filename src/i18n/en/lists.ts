import type { BuiltInAisle } from '../../domain/lists/groceries';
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
  aName: 'a name',
  aLabel: 'a label',
  cleared: (what: string): string => `Cleared ${what}`,
  added: (n: number, list: ListName): string => `Added ${count(n, 'item')} to ${listTileWords.names[list]}`,
  doneHeading: 'Done',
  who: 'Who',
  due: 'Due',
  dueOn: (day: string): string => `Due ${day}`,
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  wasDue: (day: string): string => `Overdue since ${day}`,

  showCode: 'Show QR code',
  code: 'QR code',
  scan: 'Scan with a phone’s camera',
  codeOf: (part: number, parts: number): string => `Code ${part} of ${parts}`,
  codeHint: (items: number, parts: number): string =>
    `${parts > 1 ? 'Scan each in turn. They hold' : 'It holds'} ${count(items, 'item')} as plain text.`,
  previousCode: 'Previous code',
  nextCode: 'Next code',
  tickSent: 'Tick everything sent',
  tickedSent: 'Ticked everything that was sent',
  forgetSent: 'Leave them unticked',

  suggestions: 'Suggestions',
  suggestion: (text: string): string => `Add ${text}`,
  offer: (text: string): string => `You often buy ${text}`,
  makeKey: 'Make a key',
  declineKey: 'No key, thanks',
  purchases: 'Bought before',
  purchasesDetail: 'What Shopping suggests as you type',
  noPurchases: 'Nothing has been bought yet',
  noPurchasesHint: 'What you tick on Shopping is suggested the next time you type it.',
  times: (n: number): string => (n === 1 ? 'Once' : `${n} times`),
  forget: (text: string): string => `Forget ${text}`,

  aisle: 'Aisle',
  aisles: 'Aisles',
  aislesDetail: 'Put the shopping list in the order of your shop',
  group: 'Group by aisle',
  groupDetail: 'For the list, its share text and its QR code. To move an item to another aisle, tap its pencil.',
  newAisle: 'New aisle',
  renameAisle: 'Rename aisle',
  aisleAdded: (name: string): string => `Added “${name}” as the last aisle`,
  aisleNames: {
    produce: 'Fruit and veg',
    bakery: 'Bakery',
    meat: 'Meat and fish',
    dairy: 'Dairy and eggs',
    cupboard: 'Cupboard',
    snacks: 'Snacks',
    drinks: 'Drinks',
    frozen: 'Frozen',
    household: 'Household',
    care: 'Health and baby',
    pets: 'Pets',
    other: 'Everything else',
  } satisfies Record<BuiltInAisle, string>,

  keys: 'Shortcut keys',
  keysDetail: 'The groceries that one tap adds',
  editKeys: 'Edit keys',
  newKey: 'New key',
  keyLabel: 'Label',
  keyAdded: (label: string): string => `Added “${label}” as the last key`,
  editKey: 'Edit key',
  picture: 'Picture',
  /** A picture's key is its name in English, joined up. */
  pictureName: (key: string): string =>
    key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/^./, (letter) => letter.toUpperCase()),
  reset: 'Reset to default',
  resetShort: 'Reset',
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
    case 'noRoom':
      return `There is room for ${count(problem.room, 'more item')}, not ${problem.wanted}, so none was added. Clear done items first.`;
    case 'tooManyLines':
      return `That is more than ${count(LIST_LIMITS.lines, 'line')}, so nothing was added.`;
    case 'longLine':
      return `“${problem.start}…” is longer than ${count(LIST_LIMITS.text, 'character')}, so nothing was added.`;
    case 'aislesFull':
      return `There is room for ${LIST_LIMITS.aisles} aisles. Delete one first.`;
    case 'duplicateAisle':
      return 'There is already an aisle with that name.';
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
