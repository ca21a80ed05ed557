import { computed, makeObservable } from 'mobx';
import { forgotten } from '../../domain/history';
import { newId } from '../../domain/ids';
import { BUILT_IN_AISLES, groceryOf } from '../../domain/lists/groceries';
import { LIST_LIMITS, type ListProblem } from '../../domain/lists/items';
import type { Group } from '../../domain/lists/sharing';
import { byPosition, moved, nextPosition } from '../../domain/order';
import type { Aisle, ListItem, ListName } from '../../domain/records/lists';
import { checkText, matchKey, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';

const BUILT_IN: readonly Aisle[] = BUILT_IN_AISLES.map((id, position) => ({ id, name: say.aisleNames[id], position }));

export const isBuiltIn = (aisle: Aisle): boolean => BUILT_IN.some(({ id }) => id === aisle.id);

/** The family's shop, and where each thing is found in it. */
export class Aisles {
  constructor(private readonly board: Board) {
    makeObservable<Aisles, 'finder'>(this, { all: computed, finder: computed });
  }

  get all(): Aisle[] {
    const { aisles } = this.board.records;
    return byPosition([...BUILT_IN.filter(({ id }) => !aisles.get(id)), ...aisles.all]);
  }

  /** Remembers its answers until a correction or an aisle changes, so that a tick looks nothing up. */
  private get finder(): (text: string) => string {
    const ids = new Set(this.all.map(({ id }) => id));
    const choices = byPosition(this.board.records.aisleChoices.all).filter(({ aisleId }) => ids.has(aisleId));
    const chosen = new Map(choices.map(({ text, aisleId }) => [matchKey(text), aisleId]));
    const answers = new Map<string, string>();
    return (text) => {
      const answer = answers.get(text) ?? chosen.get(matchKey(text)) ?? groceryOf(text).aisle;
      answers.set(text, answer);
      return answer;
    };
  }

  idFor(text: string): string {
    return this.finder(text);
  }

  /** One group with no heading, unless these are shopping items and the family groups by aisle. */
  grouped(list: ListName, items: readonly ListItem[]): Group[] {
    if (list === 'todo' || !this.board.preferences.settings.groupByAisle) return [{ heading: null, items }];
    const { finder } = this;
    return this.all
      .map(({ id, name }) => ({ heading: name, items: items.filter(({ text }) => finder(text) === id) }))
      .filter((group) => group.items.length > 0);
  }

  /** Remembers a correction, as part of a plan. */
  choose(writes: Writes, text: string, aisleId: string): void {
    const { all } = this.board.records.aisleChoices;
    const id = all.find((choice) => matchKey(choice.text) === matchKey(text))?.id ?? newId();
    writes.put('aisleChoices', { id, text, aisleId, position: nextPosition(all) });
    for (const old of forgotten(all, [id], LIST_LIMITS.aisleChoices)) writes.remove('aisleChoices', old.id);
  }

  /** Adds an aisle, or renames the one with this id. */
  save(typed: string, id = newId()): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) => {
      const name = oneLine(typed);
      const problem = checkText(name, LIST_LIMITS.aisleName);
      if (problem) return problem;
      const { all } = this;
      if (all.some((other) => other.id !== id && matchKey(other.name) === matchKey(name)))
        return { code: 'duplicateAisle' };
      const old = all.find((aisle) => aisle.id === id);
      if (!old && all.length >= LIST_LIMITS.aisles) return { code: 'aislesFull' };
      writes.put('aisles', { id, name, position: old?.position ?? nextPosition(all) });
    });
  }

  move(id: string, steps: number): Promise<Outcome> {
    return this.board.commit<never>((writes) =>
      moved(this.all, id, steps).forEach((aisle) => writes.put('aisles', aisle)),
    );
  }

  /** For the family's own aisles. What was in one goes back to where the board would put it. */
  remove({ id, name }: Aisle): Promise<Outcome> {
    return this.board.get(Bin).discard<never>({ name, table: 'aisles' }, (writes) => writes.remove('aisles', id));
  }
}
