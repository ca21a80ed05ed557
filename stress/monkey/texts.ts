import type { Random } from '../random';

const FAMILY = '👨‍👩‍👧‍👦';

/** Every address here is the test's own server, so that markup which did run would be seen and reach nothing else. */
export const MARKUP = [
  '<b data-injected>',
  '<i data-injected>x</i> &amp;',
  '<img data-injected src=/x onerror=injected=1>',
  '"><svg data-injected onload=injected=1>',
  '</textarea><script>injected=1</script>',
  '<link data-injected rel=stylesheet href=/x>',
];

const KINDS = {
  plain: ['Milk', 'Oat milk', 'Swimming', 'Nana', 'Fish pie', 'Ask Sam', 'Tea'],
  emoji: ['🥛', FAMILY.repeat(3), '🇬🇧🇯🇵', '👍🏽 1️⃣', '🏳️‍🌈 cake'],
  'right-to-left': ['חלב ולחם', 'عيد ميلاد', 'a \u202eqwe', '\u2067שלום\u2069 (b)', '\u200fچای'],
  markup: MARKUP,
  code: [`'); drop table notes;--`, '{{a}} ${b} %s $&', '\\u0000\\n\\', '__proto__', 'END:VEVENT', '[a](/x) **b**'],
  unusual: ['Z̷̢͈a̶͓͐l̸̰̈go', 'İß ǅ ﬁ', 'e\u0301clair', '牛乳', 'two\nlines', 'a\tb\u00a0c'],
};

/** Typed whole, with no mark: they test merging, quantities, and text that is no text at all. */
const BARE = [
  '',
  ' ',
  '\n',
  '\u200b',
  'milk',
  'MILK ',
  '99 milk',
  'eggs x3',
  'constructor',
  '__proto__',
  '-1',
  'É',
  '🥛',
];
const LIMITS = [2, 20, 24, 30, 40, 60, 80, 200, 500, 2000];

export const MARK = /§[a-z]+§/;

/** Most entries open with a mark of their own, by which the stored text is traced back to what was typed. */
export function entry(serial: number, random: Random, gentle = false): { kind: string; text: string } {
  const mark = `§${[...serial.toString(26)].map((digit) => (parseInt(digit, 26) + 10).toString(36)).join('')}§`;
  if (!gentle && random.chance(0.15)) return { kind: 'bare', text: random.pick(BARE) };
  if (!gentle && random.chance(0.25)) {
    const length = random.chance(0.1) ? 20_000 : random.pick(LIMITS) + random.below(2);
    const filler = random.pick(length > 2001 ? ['W'] : ['W', 'ש', FAMILY, 'e\u0301']);
    return { kind: 'at or over a limit', text: mark + filler.repeat(Math.max(0, length - mark.length)) };
  }
  const kind = random.pick(Object.keys(KINDS));
  return { kind, text: mark + random.pick(KINDS[kind]) };
}
