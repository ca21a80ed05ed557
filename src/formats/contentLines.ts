import { strFromU8, strToU8 } from 'fflate';
import { RefusedFile, type Steps } from '../domain/exchange/incoming';

/** One line of iCalendar or vCard. Its value is still bytes, one a character, since a fold may split a letter. */
export interface Line {
  readonly params: Readonly<Record<string, string | undefined>>;
  readonly value: string;
}

export interface Component {
  readonly name: string;
  /** By upper-case name. */
  readonly lines: Map<string, Line[]>;
  readonly children: Component[];
}

const NO_PARAMS = {};
const PARAM = /;([^=;:]*)(?:=((?:"[^"]*"|[^";:])*))?/y;
const NAME = /^(?:[\w-]+\.)?([\w-]+)[ \t]*(?=[;:])/;
const LINES_A_STEP = 2000;
const LONGEST_PARAMS = 4000;

function readLine(text: string, from: number): Line | null {
  if (text[from] === ':') return { params: NO_PARAMS, value: text.slice(from + 1) };
  const head = text.slice(0, LONGEST_PARAMS);
  const params: Record<string, string> = {};
  let end = (PARAM.lastIndex = from);
  for (let match = PARAM.exec(head); match; match = PARAM.exec(head)) {
    const name = (match[1] ?? '').trim().toUpperCase();
    // vCard 2.1 may give a parameter's value alone.
    if (name === 'QUOTED-PRINTABLE') params.ENCODING = name;
    else params[name] = (match[2] ?? '').replace(/"/g, '');
    end = PARAM.lastIndex;
  }
  return text[end] === ':' ? { params, value: text.slice(end + 1) } : null;
}

const isQuotedPrintable = (text: string): boolean => /^[^:]*QUOTED-PRINTABLE/i.test(text);

/** Lines with their folds undone. Any run of CR and LF ends a line. */
function* unfolded(bytes: string): Generator<[text: string, end: number]> {
  const physical = /[^\r\n]+/g;
  let line = '';
  let quoted: boolean | undefined;
  let softBreak = false;
  let indented = false;
  for (let match = physical.exec(bytes); match; match = physical.exec(bytes)) {
    let part = match[0];
    const folded = part[0] === ' ' || part[0] === '\t';
    // Some hand-made feeds indent every line, but no fold is followed by a component's name.
    const boundary = (folded || softBreak) && /^\s*(BEGIN|END):V(CALENDAR|EVENT|CARD)\s*$/i.test(part);
    if (boundary && folded) indented = true;
    if (boundary || !(folded || softBreak) || (indented && /^\s+[A-Z-]+[;:]/.test(part))) {
      yield [line, match.index];
      line = '';
      quoted = undefined;
      part = part.trimStart();
    } else if (!softBreak) part = part.slice(1);
    softBreak = part.endsWith('=') && (quoted ??= isQuotedPrintable(line + part));
    line += softBreak ? part.slice(0, -1) : part;
  }
  yield [line, bytes.length];
}

/** Components that never lie inside another of their kind, so meeting one there means that the file was cut. */
const WHOLE = new Set(['VCALENDAR', 'VEVENT']);

/** Reads the outermost components, keeping only the lines that `wanted` names. */
export function* readComponents(bytes: string, wanted: RegExp): Steps<Component[]> {
  const root: Component = { name: '', lines: new Map(), children: [] };
  const open = [root];
  let count = 0;
  // Files that were joined end to end can lack a line break, and have a byte-order mark at each join.
  const joined = bytes.replace(
    /(END:VC(?:ALENDAR|ARD))?(?:\xef\xbb\xbf)+(?=BEGIN:)|(END:VC(?:ALENDAR|ARD))(?=BEGIN:)/gi,
    '$1$2\n',
  );
  for (const [text, end] of unfolded(joined)) {
    if (++count % LINES_A_STEP === 0) yield end / joined.length;
    const match = NAME.exec(text);
    if (!match) continue;
    const name = (match[1] ?? '').toUpperCase();
    const parent = open.at(-1) ?? root;
    if (name === 'BEGIN' || name === 'END') {
      const kind = /[\w-]+/.exec(text.slice(match[0].length))?.[0].toUpperCase() ?? '';
      // A line of free text that lost its indent can begin "End: 5pm".
      if (!/^(V[A-Z]+|X-.*|STANDARD|DAYLIGHT)$/.test(kind)) continue;
      const depth = open.map((component) => component.name).lastIndexOf(kind);
      const interrupts =
        name === 'BEGIN'
          ? depth > 0 && WHOLE.has(kind)
          : open.slice(depth + 1).some((inner) => depth > 0 && WHOLE.has(inner.name));
      if (interrupts || open.length > 20) throw new RefusedFile('cutOff');
      if (name === 'BEGIN') {
        const child: Component = { name: kind, lines: new Map(), children: [] };
        parent.children.push(child);
        open.push(child);
      } else if (depth > 0) open.length = depth;
    } else if (wanted.test(name)) {
      const line = readLine(text, match[0].length) ?? { params: NO_PARAMS, value: text.slice(match[0].length) };
      if (!parent.lines.get(name)?.push(line)) parent.lines.set(name, [line]);
    }
  }
  if (open.length > 1) throw new RefusedFile('cutOff');
  return root.children;
}

export const linesOf = (component: Component, name: string): readonly Line[] => component.lines.get(name) ?? [];

export const lineOf = (component: Component, name: string): Line | undefined => component.lines.get(name)?.[0];

/** Where Windows-1252 differs from Latin-1: bytes 0x80 to 0x9F. */
const WINDOWS_1252 = '€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ';

/** A line's value as text, in the character set that it declares or else UTF-8, with escapes left in. */
export function decoded({ params, value }: Line): string {
  const bytes =
    params.ENCODING?.toUpperCase() === 'QUOTED-PRINTABLE'
      ? value.replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
      : value;
  if (!/[\x80-\xff]/.test(bytes)) return bytes;
  if (/^(iso-?8859-1|(windows-|cp)?1252|latin-?1)$/i.test(params.CHARSET ?? ''))
    return bytes.replace(/[\x80-\x9f]/g, (byte) => WINDOWS_1252.charAt(byte.charCodeAt(0) - 0x80));
  // Without TextDecoder, fflate throws if the last letter is incomplete. The spaces finish it.
  return strFromU8(strToU8(`${bytes}   `, true)).replace(/ {1,3}$/, '');
}

export const unescaped = (text: string): string =>
  !text.includes('\\')
    ? text
    : text.replace(/\\([\\;,:"nN])/g, (_, mark: string) => (mark === 'n' || mark === 'N' ? '\n' : mark));

export function textOf(component: Component, name: string): string {
  const line = lineOf(component, name);
  return line ? unescaped(decoded(line)).trim() : '';
}

export const hasBadLetters = (text: string): boolean => text.includes('\ufffd');
