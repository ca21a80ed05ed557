import { rebased } from '../../domain/edits';
import {
  PEOPLE_LIMITS,
  checkPerson,
  tidyPerson,
  type PersonDraft,
  type PersonProblem,
} from '../../domain/people/people';
import { moved, nextPosition } from '../../domain/order';
import type { Person } from '../../domain/records/people';
import { peopleWords } from '../../i18n/en/people';
import type { Board, Outcome } from '../board';
import { Chores } from '../chores/chores';
import { Bin } from '../safety/bin';

/** Changes who is in the family. `People` reads it, and is all that Home needs. */
export class Roster {
  constructor(private readonly board: Board) {}

  save(id: string, draft: PersonDraft, opened?: PersonDraft): Promise<Outcome<PersonProblem>> {
    const { people } = this.board.records;
    return this.board.commit<PersonProblem>((writes) => {
      const stored = people.get(id);
      const others = people.all.filter((person) => person !== stored);
      if (!stored && others.length >= PEOPLE_LIMITS.people) return { code: 'full', field: 'name' };
      const person = tidyPerson(rebased(draft, opened, stored), others);
      const position = stored?.position ?? nextPosition(others);
      return checkPerson(person, others) ?? writes.put('people', { id, ...person, position });
    });
  }

  move(id: string, steps: number): Promise<Outcome> {
    return this.board.commit<never>((writes) =>
      moved(this.board.records.people.all, id, steps).forEach((person) => writes.put('people', person)),
    );
  }

  /** Their events stay, and are theirs again after Undo. */
  remove({ id, name }: Person): Promise<Outcome> {
    const deed = { name, table: 'people', message: peopleWords.removed(name) } as const;
    return this.board.get(Bin).discard<never>(deed, (writes) => {
      this.board.get(Chores).settleTurnsOf(writes, id);
      writes.remove('people', id);
    });
  }
}
