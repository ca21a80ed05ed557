import { seed, testBoard } from '../../../test/board';
import { aLesson } from '../../../test/family';
import { newDraft } from '../../domain/events/drafts';
import { Agenda } from './agenda';
import { Events } from './events';

const draft = (fields) => ({ ...newDraft('2027-03-10'), title: 'Dentist', ...fields });
const timed = { allDay: false, startTime: '19:00' };

test.each([
  [{ title: ' \n' }, 'empty'],
  [{ title: 'x'.repeat(81) }, 'tooLong'],
  [{ place: 'x'.repeat(201) }, 'tooLong'],
  [{ note: 'x'.repeat(2001) }, 'tooLong'],
  [{ allDay: false }, 'noStart'],
  [{ ...timed, endTime: '18:59' }, 'endsBeforeStart'],
  [{ endDate: '2027-03-09' }, 'endDateBeforeStart'],
  [{ endDate: '2029-03-09', rrule: 'FREQ=DAILY' }, 'lastsTooLong'],
  [{ rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270314' }, 'neverOccurs'],
  [{ kind: 'birthday', birthYear: 2028 }, 'futureBirthYear'],
  [{ kind: 'birthday', birthYear: 85 }, 'shortBirthYear'],
])('refusal %#, which stores nothing', async (fields, code) => {
  const { board } = await testBoard();
  expect(await board.get(Events).add(draft(fields))).toMatchObject({ ok: false, problem: { code } });
  expect(board.records.events.all).toEqual([]);
});

test('the limits themselves are allowed, and hidden fields are not stored', async () => {
  const { board, restart } = await testBoard();
  const events = board.get(Events);
  await events.add(
    draft({ title: '👨‍👩‍👧'.repeat(80), ...timed, endTime: '19:00', schoolHoliday: true, birthYear: 1990 }),
    'a',
  );
  await events.add(draft({ kind: 'birthday', date: '2028-02-29', birthYear: 2015, ...timed, endTime: '01:00' }), 'b');
  const { records } = (await restart()).board;
  expect(records.events.get('a')).toMatchObject({ endTime: '19:00', schoolHoliday: false, birthYear: null });
  expect(records.events.get('b')).toMatchObject({ allDay: true, startTime: null, date: '2012-02-29', birthYear: 2015 });
});

test('an edit keeps what changed while the editor was open, and outlives a deletion', async () => {
  const { board } = await testBoard();
  const event = aLesson();
  await seed(board, { events: [{ ...event, place: 'Lido' }] });
  await board.get(Events).edit({ event, date: '2027-03-16' }, { title: 'Diving' });
  expect(board.records.events.all).toMatchObject([{ title: 'Diving', place: 'Lido', date: '2027-03-02' }]);
  await board.get(Events).remove({ event, date: '2027-03-16' });
  await board.get(Events).edit({ event, date: '2027-03-16' }, { note: 'Towel' });
  expect(board.records.events.all).toMatchObject([{ note: 'Towel' }]);
});

test.each(['one', 'later', 'all'])('deleting “%s” can be undone', async (scope) => {
  const { board } = await testBoard();
  const event = aLesson();
  await seed(board, { events: [event] });
  await board.get(Events).remove({ event, date: '2027-03-16' }, scope);
  expect(board.get(Agenda).between('2027-03-16', '2027-03-16')).toEqual([]);
  await board.notices.notice.action.run();
  expect(board.records.events.all).toEqual([event]);
});
