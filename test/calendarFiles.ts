/** A VEVENT from its lines, given as separate strings or with "|" between them. */
export const vevent = (...lines) =>
  ['BEGIN:VEVENT', ...lines.flatMap((line) => line.split('|')), 'END:VEVENT'].join('\r\n');

export const ics = (...parts) => ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

export const vcard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

export const CUSTOM_ZONE = [
  'BEGIN:VTIMEZONE|TZID:Customized Time Zone',
  'BEGIN:STANDARD|DTSTART:16010101T020000|TZOFFSETFROM:-0400|TZOFFSETTO:-0500|RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11|END:STANDARD',
  'BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:-0500|TZOFFSETTO:-0400|RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3|END:DAYLIGHT',
  'END:VTIMEZONE',
]
  .join('|')
  .replace(/\|/g, '\r\n');

export const SCHOOL = ics(
  'X-WR-CALNAME:Oakfield School',
  vevent(
    'UID:swim|SUMMARY:Swimming|LOCATION:Leisure centre|DTSTART;TZID=Europe/London:20270303T160000|DURATION:PT45M|RRULE:FREQ=WEEKLY',
  ),
  vevent('UID:trip|SUMMARY:Farm trip|DESCRIPTION:Wellies\\, please|DTSTART;VALUE=DATE:20270312'),
  vevent('UID:play|SUMMARY:Spring play|DTSTART:20270325T180000Z|DTEND:20270325T193000Z'),
  vevent('UID:fair|SUMMARY:Summer fair|DTSTART;VALUE=DATE:20240706'),
  vevent('UID:bell|SUMMARY:Lesson bell|DTSTART:20270310T090000|RRULE:FREQ=HOURLY'),
);

export const CONTACTS = [
  vcard('VERSION:3.0', 'FN:Nana Rose', 'BDAY:1951-03-22'),
  vcard('VERSION:4.0', 'FN:Leo', 'BDAY:--0229'),
  vcard('VERSION:3.0', 'FN:The plumber', 'BDAY:1980-11-02'),
  vcard('VERSION:3.0', 'FN:No birthday'),
].join('');
