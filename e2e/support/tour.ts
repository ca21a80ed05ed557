import type { RouteName } from '../../src/ui/navigation';

type Name = string | RegExp;

/** A bare name is a button to tap. */
export type Step =
  | Name
  | { tap: 'tab' | 'radio' | 'checkbox' | 'switch'; name: Name }
  | { type: string; into: string }
  | { pick: 'letter' | 'calendar' | 'contacts' | 'photos' | 'backup'; with: Name }
  | { waitFor: Name }
  | { shrinkTo: 'phone' }
  | { minutes: number };

/** Each list of steps ends at something to check. The first starts from Home, and the others carry on. */
export type Visit = readonly (readonly Step[])[];

const tab = (name: Name): Step => ({ tap: 'tab', name });
const settings = (row: Name): Step[] => ['Settings', row];
const IMPORT = 'Import calendar or contacts';

/** Every screen, with its dialogs and refusals. `tsc` fails while a route is missing. */
export const TOUR: Record<RouteName | 'Home' | 'Overlays', Visit> = {
  Home: [[]],
  Photos: [
    settings('Photos'),
    [{ pick: 'photos', with: 'Add photos' }, { waitFor: /^Skipped/ }],
    [{ tap: 'checkbox', name: 'Photo 1' }],
  ],
  Calendar: [
    [/^Calendar/],
    [tab('Week')],
    [/ 10 March 2027/],
    ['Close', tab('Month')],
    [/^Delete Great-aunt/],
    ['Cancel', { shrinkTo: 'phone' }, 'Filter by person'],
  ],
  Upcoming: [[/^Upcoming/], [{ shrinkTo: 'phone' }, tab('More')]],
  EventEditor: [
    [/^Upcoming/, 'Add event', 'Save'],
    [/^Date:/],
    ['Cancel', 'Back', /School drop-off/],
    [/^Start time:/],
    ['Cancel', /^Repeats:/],
    ['Cancel', /^Reminder:/],
    ['Close', 'Delete event'],
    ['Cancel', 'Back', /^Great-aunt/],
    [/^Date:/],
    ['Cancel', /^Birth year:/, '9', 'Done'],
  ],
  Lists: [[/^Shopping/], ['Show QR code'], ['Close', tab(/^To-Do/)], ['Edit Return books']],
  ShortcutEditor: [settings('Shortcut keys'), ['Edit Milk']],
  Aisles: [settings('Aisles')],
  Purchases: [settings('Bought before')],
  Chores: [[/^Chores/], [{ tap: 'checkbox', name: 'Make the bed, Ava' }, { waitFor: 'Well done, Ava!' }]],
  ChoreSetup: [[/^Chores/, 'Set up chores'], [/^Reward for Leo/]],
  ChoreEditor: [
    [/^Chores/, 'Set up chores', /^Edit Feed the cat/],
    ['Back', 'Add chore', 'Save'],
  ],
  Dinners: [[/^Dinners/], [/11 Mar: Fish pie/], ['Move']],
  Dishes: [[/^Dinners/, 'Our dishes']],
  DishEditor: [[/^Dinners/, 'Our dishes', /^Edit Fish pie/]],
  Timer: [
    [/^Timer/],
    ['Pasta: change label'],
    ['Cancel', /^Cancel Pasta/, 'Custom timer', 'Start'],
    ['Cancel', '15 min', '1 min', { waitFor: /at once/ }],
  ],
  Notes: [[/^Notes/], [/^Delete Grandma/, { waitFor: 'Undo' }]],
  NoteEditor: [
    [/^Notes/, /^Spare key/],
    [{ type: 'Changed', into: 'Note' }, 'Back'],
  ],
  Settings: [['Settings'], [{ pick: 'backup', with: 'Restore from backup' }, { waitFor: 'Restore' }]],
  People: [settings('People'), ['Edit Mum'], ['Cancel', 'Add person', 'Save']],
  Import: [
    ['Settings', { pick: 'letter', with: IMPORT }, { waitFor: /not a calendar or contacts file/ }],
    [{ pick: 'contacts', with: 'Choose another file' }, { waitFor: /3 birthdays ticked/ }],
    ['Back', { pick: 'calendar', with: IMPORT }, { waitFor: /3 events to add/ }],
    ['Import', { waitFor: 'Imported calendars' }],
  ],
  Calendars: [settings('Imported calendars'), ['Edit Oakfield School']],
  DoorTest: [settings('Test the door')],
  RecentlyDeleted: [settings('Recently deleted')],
  ChildLock: [settings('Child lock'), [{ tap: 'switch', name: 'Ask for a PIN' }]],
  SelfTest: [[...settings('Check this tablet'), 'Try Storage', 'Try Sound', { waitFor: 'Yes' }]],
  About: [settings('About'), ['Show the licences', /^mobx-react-lite/]],
  Overlays: [
    ['Wipe the screen'],
    [{ minutes: 1 }, 'Photos'],
    [{ minutes: 16 }, { waitFor: 'Time’s up' }],
    [{ minutes: 600 }],
  ],
};
