import { integer, nullable, number, oneOf, text, type RecordOf, type Table } from './fields';

const timers = {
  fields: {
    label: nullable(text),
    durationSec: integer(1, 35_999),
    endsAt: nullable(number),
    remainingSec: integer(0, 35_999),
    state: oneOf(['idle', 'running', 'paused', 'ringing']),
    createdAt: number,
  },
} satisfies Table;

export const timerTables = { timers };

export type Timer = RecordOf<typeof timers>;
