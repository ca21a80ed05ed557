import fc from 'fast-check';
import { zipSync } from 'fflate';
import { readWhole, shownBetween } from '../../scripts/preview';
import { CONTACTS, CUSTOM_ZONE, SCHOOL, ics, vcard, vevent } from '../../test/calendarFiles';
import { RefusedFile } from '../domain/exchange/incoming';

const ZONE = 'Europe/London';
const read = (contents) => readWhole('file.ics', Buffer.from(contents), ZONE, '2027-03-10');
const march = (contents) =>
  shownBetween(read(contents).calendars, '2027-03-01', '2027-03-31', ZONE).map((one) =>
    [one.startDate.slice(8), one.startTime && `${one.startTime}-${one.endTime}`, one.title].filter(Boolean).join(' '),
  );
const reasons = (contents) =>
  read(contents).calendars.flatMap(({ remarks }) => remarks.map(({ title, reason }) => `${title} ${reason}`));
const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])));

const WEEKLY = 'UID:a|SUMMARY:A|DTSTART:20270301T100000|DTEND:20270301T110000|RRULE:FREQ=WEEKLY;COUNT=3';
const CASES = {
  'a moved and a cancelled occurrence': [
    [
      WEEKLY,
      'UID:a|RECURRENCE-ID:20270308T100000|DTSTART:20270309T120000|DURATION:PT2H',
      'UID:a|RECURRENCE-ID:20270315T100000|STATUS:CANCELLED',
    ],
    ['01 10:00-11:00 A', '09 12:00-14:00 A'],
  ],
  'this and later ones': [
    [
      WEEKLY,
      'UID:a|SUMMARY:B|RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T100000|DTSTART:20270309T120000|DTEND:20270309T123000',
    ],
    ['01 10:00-11:00 A', '09 12:00-12:30 B', '16 12:00-12:30 B'],
  ],
  'a changed occurrence without its series': [
    ['UID:a|SUMMARY:A|RECURRENCE-ID:20270308T100000|DTSTART:20270309'],
    ['09 A'],
  ],
  'the highest SEQUENCE': [
    ['UID:a|SUMMARY:New|SEQUENCE:2|DTSTART:20270302', 'UID:a|SUMMARY:Old|DTSTART:20270301'],
    ['02 New'],
  ],
  'one UID for everything, and none': [
    [
      'UID:a|SUMMARY:A|DTSTART:20270301',
      'UID:a|SUMMARY:A|DTSTART:20270302',
      'SUMMARY:B|DTSTART:20270303',
      'SUMMARY:B|DTSTART:20270304',
    ],
    ['01 A', '02 A', '03 B', '04 B'],
  ],
  'RDATE at other times and as periods': [
    [
      'SUMMARY:A|DTSTART:20270301T100000Z|DURATION:PT1H|RDATE:20270302T100000Z,20270303T150000Z|RDATE;VALUE=PERIOD:20270304T100000Z/PT3H',
    ],
    ['01 10:00-11:00 A', '02 10:00-11:00 A', '03 15:00-16:00 A', '04 10:00-13:00 A'],
  ],
  'several times a day, counted': [
    ['SUMMARY:A|DTSTART:20270301T200000|RRULE:FREQ=DAILY;BYHOUR=8,20;COUNT=4|EXDATE:20270302T200000'],
    ['01 20:00-20:00 A', '02 08:00-08:00 A', '03 08:00-08:00 A'],
  ],
  'a start that does not fit its rule': [
    ['SUMMARY:A|DTSTART:20270301|RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2'],
    ['01 A', '05 A'],
  ],
  'two rules and an exception rule': [
    [
      'SUMMARY:A|DTSTART:20270301|RRULE:FREQ=WEEKLY;COUNT=2|RRULE:FREQ=DAILY;COUNT=3|EXRULE:FREQ=WEEKLY;BYDAY=TU;UNTIL=20270331',
    ],
    ['01 A', '03 A', '08 A'],
  ],
  'UNTIL just before an occurrence': [
    ['SUMMARY:A|DTSTART;TZID=Europe/Paris:20270301T100000|RRULE:FREQ=DAILY;UNTIL=20270302T085959Z'],
    ['01 09:00-09:00 A'],
  ],
  'Outlook’s all-day mark': [
    ['SUMMARY:A|DTSTART;TZID=Tokyo Standard Time:20270302T000000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
    ['02 A'],
  ],
  'a flight that lands in another zone': [
    ['SUMMARY:A|DTSTART;TZID=Europe/Paris:20270301T100000|DTEND;TZID=America/New_York:20270301T120000'],
    ['01 09:00-17:00 A'],
  ],
};

test.each(Object.keys(CASES))('reads %s', (name) => {
  const [events, expected] = CASES[name];
  expect(march(ics(...events.map((lines) => vevent(lines))))).toEqual(expected);
});

test.each([
  'America/New_York',
  '/example.org/2020_1/America/New_York',
  'Eastern Standard Time',
  'Eastern Standard Time 1',
  '"(UTC-05:00) Eastern Time (US & Canada)"',
  '(UTC-05:00) Eastern Time (US & Canada)',
  'Customized Time Zone',
])('a series in the zone %s follows New York’s clock change', (tzid) => {
  const file = ics(CUSTOM_ZONE, vevent(`SUMMARY:A|DTSTART;TZID=${tzid}:20270308T100000|RRULE:FREQ=WEEKLY;COUNT=2`));
  expect([march(file), reasons(file)]).toEqual([['08 15:00-15:00 A', '15 14:00-14:00 A'], []]);
});

test('line ends, case, joined files and a fold inside a letter make no difference', () => {
  const file = ics(vevent('summary:Zoë|dtstart:20270301'));
  const bytes = Buffer.from(file);
  const inside = bytes.indexOf(0xc3) + 1;
  const folded = Buffer.concat([bytes.subarray(0, inside), Buffer.from('\r\n '), bytes.subarray(inside)]);
  for (const form of [folded, file.replace(/\r\n/g, '\r'), file.replace(/\r/g, ''), `\ufeff${ics().trim()}${file}`])
    expect(march(form)).toEqual(['01 Zoë']);
});

test.each(['\t', '    '])('a file with every line indented by %j reads as a clean one', (indent) => {
  expect(march(SCHOOL.replace(/^(?=.)/gm, indent))).toEqual(march(SCHOOL));
});

test('contacts in a zip of calendars are named as left out', () => {
  const zip = zipOf({ 'Bins.ics': ics(vevent(WEEKLY)), 'Takeout/All Contacts.vcf': CONTACTS });
  expect(reasons(zip)).toEqual(['All Contacts zippedContacts']);
});

test('whatever is left out or altered is named', () => {
  const long = 'Long '.repeat(20).trim();
  const file = ics(
    vevent('SUMMARY:A|DTSTART:20270231'),
    vevent('SUMMARY:B|DTSTART:20270301|RRULE:RSCALE=CHINESE;FREQ=YEARLY'),
    vevent('SUMMARY:C|DTSTART;TZID=Nowhere:20270301T100000|DTEND;TZID=Nowhere:20270301T090000'),
    vevent('SUMMARY:D|DTSTART:20270301|STATUS:CANCELLED'),
    vevent('SUMMARY:E|DTSTART:20270408|RRULE:FREQ=WEEKLY;UNTIL=20270414T230000Z'),
    vevent(`SUMMARY:${long}|DTSTART:20270301`),
    'BEGIN:VTODO\r\nSUMMARY:F\r\nEND:VTODO',
  );
  expect(reasons(file)).toEqual([
    'F notAnEvent',
    'A badDate',
    'B otherCalendar',
    'C unknownZone',
    'C badEnd',
    'D cancelled',
    'E unclearEnd',
    `${long} longTitle`,
  ]);
  expect(read(file).calendars[0].events.at(-1).source).toMatchObject({ title: `${long.slice(0, 79)}…`, note: long });
});

test('a zip gives each of its calendars', () => {
  const zip = zipOf({
    'Takeout/a.ics': SCHOOL,
    'Bins.ics': ics(vevent(WEEKLY)),
    '__MACOSX/._a.ics': 'junk',
    'readme.html': '',
  });
  expect(read(zip).calendars.map(({ name }) => name)).toEqual(['Oakfield School', 'Bins']);
});

test.each([
  ['empty', () => '\ufeff\n'],
  ['wrongKind', () => '<html>Sign in</html>'],
  ['cutOff', () => SCHOOL.slice(0, -20)],
  ['cutOff', () => CONTACTS.slice(0, -12)],
  ['noEvents', () => ics()],
  ['oldFormat', () => SCHOOL.replace('2.0', '1.0')],
  ['tooManyEvents', () => ics(`${vevent()}\n`.repeat(50_001))],
  ['damagedZip', () => zipOf({ 'a.ics': SCHOOL }).slice(0, 200)],
  ['nothingInZip', () => zipOf({ 'a.txt': SCHOOL })],
  ['tooBig', () => zipOf({ 'a.ics': Buffer.alloc(51 * 2 ** 20) })],
])('refuses a file as %s', (problem, make) => {
  expect(() => read(make())).toThrow(new RefusedFile(problem));
});

test.each([
  [['FN:Ann', 'BDAY:19850412T000000Z'], 'Ann', 1985],
  [['FN:Ann', 'item1.BDAY;X-APPLE-OMIT-YEAR=1604:1604-04-12'], 'Ann', null],
  [['N:Lee;Ann;;Dr;', 'PHOTO;ENCODING=BASE64:AAA=', '  BBB=', '', 'BDAY:--04-12'], 'Dr Ann Lee', null],
  [['FN;CHARSET=UTF-8;QUOTED-PRINTABLE:Zo=C3=', '=AB', 'BDAY:--0412'], 'Zoë', null],
  [['FN;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Zo=EB O=92Neil', 'BDAY:1985-04-12'], 'Zoë O’Neil', 1985],
])('reads the birthday in %j', (lines, name, year) => {
  expect(read(vcard(...lines)).birthdays).toEqual([{ name, month: 4, day: 12, year }]);
});

test('a damaged file ends only in a result or a clear refusal', () => {
  const rich = ics(
    CUSTOM_ZONE,
    ...Object.values(CASES).flatMap(([events], index) =>
      events.map((lines) => vevent(lines.replace('UID:a', `UID:${index}`))),
    ),
    vevent('DTSTART;TZID=Customized Time Zone:20270308T100000|RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=-1FR'),
  );
  const originals = [rich, rich, rich, SCHOOL, CONTACTS, zipOf({ 'a.ics': SCHOOL })].map((file) =>
    Buffer.from(file).toString('latin1'),
  );
  const scraps = fc.constantFrom(
    '',
    '0',
    '9',
    '0000',
    '9999',
    '99999999999',
    '-',
    ';',
    ':',
    ',',
    '"',
    '\n',
    '\n ',
    '\xff',
    'Z',
    '/',
    '=',
    '\nEND:VEVENT\n',
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(1e6)), fc.nat(5), scraps, fc.boolean()), {
    minLength: 1,
    maxLength: 10,
  });
  let results = 0;
  fc.assert(
    fc.property(fc.constantFrom(...originals), edits, (original, changes) => {
      const damaged = changes.reduce((text, [place, cut, scrap, overwrite]) => {
        const at = place % text.length;
        return text.slice(0, at) + scrap + text.slice(at + (overwrite ? scrap.length : cut));
      }, original);
      try {
        const incoming = read(Buffer.from(damaged, 'latin1'));
        // This throws on any record that could not be stored.
        if (incoming.kind === 'calendars') shownBetween(incoming.calendars, '2027-01-01', '2027-12-31', ZONE);
        results++;
      } catch (error) {
        if (!(error instanceof RefusedFile)) throw error;
      }
    }),
    { seed: 7, numRuns: Number(process.env.MUTATIONS ?? 1000) },
  );
  expect(results).toBeGreaterThan(200);
});
