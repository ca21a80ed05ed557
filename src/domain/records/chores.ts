import { date, flag, integer, listOf, nullable, number, reference, shape, text, time } from './fields';
import type { Field, RecordOf, Table } from './fields';

/** For a part of a shape that may be left out. */
const optional = <T>(field: Field<T>): Field<T | undefined> => ({
  column: field.column,
  accepts: (value): value is T | undefined => value === undefined || field.accepts(value),
});

const aTurn = { date, personId: reference };

const chores = {
  since: 2,
  fields: {
    title: text,
    icon: text,
    /** The first day, and the only one when there is no rule. */
    date,
    /** RFC 5545 rule text, as on events. */
    rrule: nullable(text),
    skipsHolidays: flag,
    time: nullable(time),
    stars: integer(1, 5),
    /** In the order of their turns. */
    people: listOf(reference),
    /** One person at a time. Otherwise each of them does it. */
    takesTurns: flag,
    /**
     * The first turn on or after `date` is this person's, and other turns are counted from it. Those of the week before
     * the latest change are listed in `earlier`, since counting back past a change would give them to other people.
     */
    turn: nullable(shape({ ...aTurn, earlier: optional(listOf(shape(aTurn))) })),
    position: number,
  },
} satisfies Table;

/** A day's ticks, with its date as its id. A tick holds its own stars, so they outlive any change to the chore. */
const choreDays = {
  since: 2,
  fields: {
    ticks: listOf(shape({ choreId: reference, personId: reference, stars: integer(1, 5) })),
    /** The order of writing, which decides what is forgotten first. */
    position: number,
  },
} satisfies Table;

/** One a person, with that person's id. */
const rewards = { since: 2, fields: { title: text, icon: text, goal: integer(1, 999) } } satisfies Table;

export const choreTables = { chores, choreDays, rewards };

export type Chore = RecordOf<typeof chores>;
export type ChoreDay = RecordOf<typeof choreDays>;
export type Tick = ChoreDay['ticks'][number];
export type Reward = RecordOf<typeof rewards>;
