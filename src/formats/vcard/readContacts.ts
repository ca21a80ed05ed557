import { LEAP_YEAR, dateOf, isDate } from '../../domain/dates';
import { RefusedFile, type Birthday, type Contacts, type Remark, type Steps } from '../../domain/exchange/incoming';
import { oneLine } from '../../domain/text';
import { decoded, hasBadLetters, lineOf, linesOf, readComponents, textOf, unescaped } from '../contentLines';
import type { Component, Line } from '../contentLines';

const WANTED = /^(FN|N|NICKNAME|ORG|BDAY)$/;
const BIRTHDAY = /^(?:(\d{4})[-/.]?|--)(\d\d)[-/.]?(\d\d)(?:[T ].*)?$/i;
/** Apple writes 1604 for "no year", and others 0000, 0001 or 1900. Nobody alive was born in any of them. */
const LAST_PLACEHOLDER_YEAR = 1900;

function readBirthday(line: Line, thisYear: number): Omit<Birthday, 'name'> | null {
  const match = BIRTHDAY.exec(line.value.trim());
  if (!match || !/^(gregorian)?$/i.test(line.params.CALSCALE ?? '')) return null;
  const [given, month, day] = [Number(match[1] ?? 0), Number(match[2]), Number(match[3])];
  const known = given > LAST_PLACEHOLDER_YEAR && given !== Number(line.params['X-APPLE-OMIT-YEAR']);
  if (given > thisYear && known) return null;
  return isDate(dateOf(known ? given : LEAP_YEAR, month, day)) ? { month, day, year: known ? given : null } : null;
}

function partsOf(card: Component, name: string): string[] {
  const line = lineOf(card, name);
  const text = line ? decoded(line).slice(0, 2000) : '';
  return (`${text};`.match(/(?:\\[^]|[^;\\])*;/g) ?? []).map((part) =>
    unescaped(part.slice(0, -1).replace(/(\\[^])|,/g, (_, escaped?: string) => escaped ?? ' ')),
  );
}

function nameOf(card: Component): string {
  const [family, given, middle, prefix, suffix] = partsOf(card, 'N');
  const whole = [prefix, given, middle, family, suffix].join(' ');
  return (
    [textOf(card, 'FN'), whole, textOf(card, 'NICKNAME'), partsOf(card, 'ORG')[0] ?? ''].map(oneLine).find(Boolean) ??
    ''
  );
}

/** The birthdays in vCard 2.1, 3.0 or 4.0, in file order. */
export function* readContacts(bytes: string, thisYear: number): Steps<Contacts> {
  const cards = (yield* readComponents(bytes, WANTED)).filter(({ name }) => name === 'VCARD');
  if (cards.length === 0) throw new RefusedFile('wrongKind');
  const birthdays: Birthday[] = [];
  const remarks: Remark[] = [];
  for (const card of cards) {
    const lines = linesOf(card, 'BDAY').filter(({ value }) => value.trim() !== '');
    if (lines.length === 0) continue;
    const name = nameOf(card);
    const birthday = lines.map((line) => readBirthday(line, thisYear)).find(Boolean);
    if (!birthday) remarks.push({ title: name, reason: 'badBirthday' });
    else if (name === '') remarks.push({ title: textOf(card, 'BDAY'), reason: 'noName' });
    else birthdays.push({ name, ...birthday });
    if (birthday && hasBadLetters(name)) remarks.push({ title: name, reason: 'badLetters' });
  }
  return { cards: cards.length, birthdays, remarks };
}
