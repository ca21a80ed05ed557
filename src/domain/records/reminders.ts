import { flag, number, text, type RecordOf, type Table } from './fields';

/** A reminder that this device has chimed, so that a restart does not repeat it. */
const reminderMarks = {
  local: true,
  fields: {
    reminderKey: text,
    dismissed: flag,
    /** The instant, in minutes, after which the mark can go. */
    keepUntil: number,
  },
} satisfies Table;

export const reminderTables = { reminderMarks };

export type ReminderMark = RecordOf<typeof reminderMarks>;
