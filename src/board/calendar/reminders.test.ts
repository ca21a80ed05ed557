import { seed, testBoard } from '../../../test/board';
import { aLesson } from '../../../test/family';
import { anEvent } from '../../../test/records';
import * as occurrences from '../../domain/calendar/occurrences';
import { newDraft } from '../../domain/events/drafts';
import { startCalendarEffects } from './effects';
import { Events } from './events';
import { Reminders } from './reminders';

async function running(context) {
  const { board, system } = context;
  startCalendarEffects(board);
  /** Jumps, as a tablet that slept does, and answers what is showing. */
  async function at(instant) {
    jest.setSystemTime(new Date(`2027-${instant}Z`));
    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    await board.commit(() => {});
    return board.get(Reminders).showing.map(({ occurrence }) => occurrence.event.title);
  }
  return { ...context, at, sound: context.fakes.sound.state, dismiss: () => board.get(Reminders).dismiss() };
}

async function boardWith(...events) {
  const context = await testBoard({ now: '2027-03-09T12:00:00Z' });
  await seed(context.board, { events });
  return running(context);
}

test('a reminder shows and chimes once, through restarts, and again for the next lesson', async () => {
  let app = await boardWith(aLesson({ reminder: 30 }));
  expect(await app.at('03-09T15:29')).toEqual([]);
  expect(await app.at('03-09T15:30')).toEqual(['Swimming']);
  app = await running(await app.restart());
  expect(await app.at('03-09T15:31')).toEqual(['Swimming']);
  await app.dismiss();
  app = await running(await app.restart());
  expect(await app.at('03-09T15:32')).toEqual([]);
  expect(app.sound.chimes).toBe(1);
  expect(await app.at('03-16T15:30')).toEqual(['Swimming']);
  expect(app.sound.chimes).toBe(2);
  expect(app.board.records.reminderMarks.all).toHaveLength(1);
});

test('a tablet that slept shows a reminder late, unless it no longer matters', async () => {
  const app = await boardWith(aLesson({ reminder: 30 }));
  expect(await app.at('03-09T16:20')).toEqual(['Swimming']);
  expect(await app.at('03-16T16:30')).toEqual([]);
  expect(app.sound.chimes).toBe(1);
});

test('an all-day reminder keeps its hour when the clocks change in between', async () => {
  const app = await boardWith(anEvent({ title: 'Bins', date: '2027-03-28', reminder: 14 * 60 }));
  expect(await app.at('03-27T17:59')).toEqual([]);
  expect(await app.at('03-27T18:00')).toEqual(['Bins']);
  expect(await app.at('03-28T22:59')).toEqual(['Bins']);
  expect(await app.at('03-28T23:00')).toEqual([]);
});

test('a lesson skipped for the holidays, and an event just typed, remind nobody', async () => {
  const app = await boardWith(
    aLesson({ reminder: 30, skipsHolidays: true }),
    anEvent({ date: '2027-03-09', schoolHoliday: true }),
  );
  await app.at('03-09T15:45');
  await app.board
    .get(Events)
    .add({ ...newDraft('2027-03-09'), title: 'Call', allDay: false, startTime: '16:00', reminder: 30 });
  expect(await app.at('03-09T15:46')).toEqual([]);
});

test('with storage full it still chimes once and can be dismissed', async () => {
  const app = await boardWith(aLesson({ reminder: 30 }));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(app.board.data, 'commit').mockRejectedValue(new Error('Full'));
  expect(await app.at('03-09T15:30')).toEqual(['Swimming']);
  await app.dismiss();
  expect(await app.at('03-09T15:31')).toEqual([]);
  expect(app.sound.chimes).toBe(1);
});

test('passing minutes do not search the calendar', async () => {
  await boardWith(aLesson({ reminder: 30 }));
  const search = jest.spyOn(occurrences, 'occurrencesBetween');
  await jest.advanceTimersByTimeAsync(11 * 3_600_000);
  expect(search).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(search).toHaveBeenCalledTimes(1);
});
