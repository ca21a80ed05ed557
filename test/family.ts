import { aPerson, anEvent } from './records';

export const aBirthday = (title, date, fields = {}) =>
  anEvent({
    title,
    date,
    kind: 'birthday',
    rrule: 'FREQ=YEARLY',
    birthYear: +date.slice(0, 4),
    color: 'pink',
    ...fields,
  });

export const aLesson = (fields = {}) =>
  anEvent({
    title: 'Swimming',
    date: '2027-03-02',
    startTime: '16:00',
    endTime: '16:45',
    rrule: 'FREQ=WEEKLY',
    ...fields,
  });

/** A family's calendar around Wednesday 10 March 2027. `crowded` adds twelve events that day, and the longest titles. */
export function aFamily({ crowded = false } = {}) {
  const people = [aPerson('Mum', 'blue'), aPerson('Jack', 'green'), aPerson('Ava', 'pink'), aPerson('Leo', 'orange')];
  const [mum, jack, ava, leo] = people.map(({ id }) => id);
  const everyone = [mum, jack, ava, leo];
  const events = [
    anEvent({
      title: 'School drop-off',
      date: '2027-03-01',
      startTime: '08:15',
      rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR',
      people: [mum],
      skipsHolidays: true,
    }),
    anEvent({
      title: 'Dentist',
      startTime: '15:30',
      endTime: '16:00',
      color: 'green',
      people: [jack],
      place: 'High Street',
    }),
    aLesson({
      title: 'Swimming lesson',
      date: '2027-03-03',
      startTime: '18:00',
      endTime: '18:45',
      color: 'pink',
      people: [ava, leo],
      note: 'Bring goggles',
    }),
    anEvent({ title: 'Bins out', date: '2027-03-04', rrule: 'FREQ=WEEKLY', color: 'teal' }),
    anEvent({
      title: 'Football',
      date: '2027-03-04',
      startTime: '17:00',
      rrule: 'FREQ=WEEKLY;BYDAY=TH,SA',
      color: 'orange',
      people: [leo],
    }),
    aBirthday('Grandma', '1947-03-12', { color: 'red' }),
    aBirthday('Leo', '2020-04-05', { color: 'orange' }),
    anEvent({ title: 'School trip', date: '2027-03-22', color: 'green', people: [jack] }),
    anEvent({
      title: 'Easter holidays',
      date: '2027-03-27',
      endDate: '2027-04-11',
      color: 'gold',
      schoolHoliday: true,
    }),
    anEvent({
      title: 'Cornwall',
      date: '2027-07-24',
      endDate: '2027-07-31',
      color: 'teal',
      pinned: true,
      people: everyone,
    }),
  ];
  const title = 'Parents’ evening for the whole of Year 4 in the main hall, then the book fair too';
  if (crowded) {
    events.push(aBirthday('Great-aunt Wilhelmina', '1937-03-10'), aBirthday(title.slice(0, 80), '1990-03-11'));
    for (let hour = 10; hour < 22; hour++)
      events.push(
        anEvent({
          title: title.slice(0, hour % 2 ? 80 : 16),
          startTime: `${hour}:00`,
          endTime: `${hour}:30`,
          people: everyone.slice(hour % 5),
          note: title,
        }),
      );
  }
  return { people, events };
}
