import { lockWords } from '../../src/i18n/en/lock';
import type { Random } from '../random';

export interface Control {
  readonly role: string;
  readonly name: string;
  readonly shape: number;
  readonly empty: boolean;
  readonly invalid: boolean;
  /** On the rail or in a passing message, and so not this screen's own. */
  readonly everywhere: boolean;
}

export interface View {
  readonly route: string | null;
  readonly layer: string | null;
  readonly asksPin: boolean;
  readonly controls: readonly Control[];
}

const DATE_WORDS = /\b(?:\w+day|Today|Tomorrow|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\b/g;

/** A dialog's title without its dates, numbers and typed text. */
export const kindOf = (name: string): string =>
  name
    .replace(/[§“<].*/s, '…')
    .replace(DATE_WORDS, '#')
    .replace(/\d+/g, '#')
    .replace(/#(?:[\s,:]*#)*/g, '#');

const PIN_DIGIT = '2';

/** Prefers what it has tried least, and controls that led to screens with much left to try. */
export function chooser(random: Random) {
  const tries = new Map<string, number>();
  const leadsTo = new Map<string, string>();
  const stays = new Map<string, number>();
  const kinds = new Map<string, number>();
  let last: { key: string; place: string } | null = null;

  return ({ route, layer, asksPin, controls }: View): Control => {
    const place = layer ? kindOf(layer) : (route ?? 'Home');
    // Sixty rows or days are one kind of control, or they would crowd out the buttons beside them.
    const keyOf = ({ shape, everywhere }: Control): string => `${everywhere ? '' : place} ${shape}`;
    const keys = controls.map(keyOf);
    if (last && last.place !== place) leadsTo.set(last.key, place);
    stays.set(place, (stays.get(place) ?? 0) + 1);
    kinds.set(place, new Set(keys.filter((_, index) => !controls[index].everywhere)).size + 1);

    function weightOf(control: Control): number {
      const key = keyOf(control);
      // It only ever chooses one PIN, or it would lock itself out of most of the board.
      if (asksPin && control.name === PIN_DIGIT) return 30;
      if (asksPin && /^\d$/.test(control.name)) return layer === lockWords.enter ? 0.3 : 0;
      if (asksPin) return 1;
      const target = leadsTo.get(key);
      const tried = Math.min(tries.get(key) ?? 0, target ? stays.get(target) / kinds.get(target) : Infinity);
      const urge = control.empty || control.invalid ? 6 : control.role === 'textbox' ? 2 : 1;
      return (urge * (control.everywhere ? 0.3 : 1)) / (1 + tried) ** 2 / keys.filter((other) => other === key).length;
    }

    // Left to chance, few forms would be both filled in and saved.
    const fields = controls.filter(({ role }) => role === 'textbox');
    const filled = fields.some(({ empty, invalid }) => !empty && !invalid);
    const submit = filled && random.chance(0.25) && controls.find(({ name }) => /^(Save|Add)$/.test(name));
    const field = random.chance(0.25) && random.pick(fields);
    const control = submit || field || random.weighted(controls, weightOf);
    last = { key: keyOf(control), place };
    tries.set(last.key, (tries.get(last.key) ?? 0) + 1);
    return control;
  };
}
