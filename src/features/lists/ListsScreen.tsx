import { startTransition, useCallback, useContext, useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useStore } from '../../board/context';
import { Lists } from '../../board/lists/lists';
import type { ListProblem } from '../../domain/lists/items';
import type { ListName } from '../../domain/records/lists';
import { listProblem, listWords as say } from '../../i18n/en/lists';
import { KeyboardContext } from '../../ui/activity';
import { Column } from '../../ui/Box';
import { Choice } from '../../ui/Choice';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { AddField } from './AddField';
import { Items } from './Items';
import { Keyboard } from './Keyboard';
import { ListActions } from './ListActions';
import { LIST_LOOKS } from './ListTile';
import { Suggestions } from './Suggestions';

const TABS = (['shopping', 'todo'] as const).map((value) => ({
  value,
  label: say.names[value],
  icon: LIST_LOOKS[value].icon,
}));

/** What the last addition came to. It belongs to one list, and is not shown on the other. */
interface Report {
  readonly list: ListName;
  readonly problem?: string | null;
  readonly latest?: { id: string };
}

function ListPane({ list }: { list: ListName }): ReactNode {
  const lists = useStore(Lists);
  const { portrait } = useTheme();
  const typing = useContext(KeyboardContext);
  const [last, setLast] = useState<Report | null>(null);
  const { problem = null, latest = null } = last?.list === list ? last : {};

  const report = useCallback(
    async (adding: Promise<Outcome<ListProblem>>): Promise<boolean> => {
      const outcome = await adding;
      // Scrolling to the row can wait until it has been drawn.
      if (outcome.ok) startTransition(() => setLast({ list, latest: outcome.changes[0] }));
      else setLast({ list, problem: listProblem(outcome.problem) });
      return outcome.ok;
    },
    [list],
  );
  const addGrocery = useCallback(
    (text: string, quantity?: number) => report(lists.addGrocery(text, quantity)),
    [lists, report],
  );

  return (
    <Column grow style={!portrait && { flexDirection: 'row' }}>
      <Column gap="half" grow style={{ flex: 6 }}>
        <AddField
          several
          label={say.addItem}
          problem={problem}
          onType={() => setLast(null)}
          onAdd={(text) => report(lists.add(list, text))}
        >
          {(typed, send) =>
            list === 'shopping' && (
              <Suggestions typed={typed} onPick={(text, quantity) => send(() => addGrocery(text, quantity))} />
            )
          }
        </AddField>
        <Items key={list} list={list} latest={latest} />
        {!typing && <ListActions list={list} />}
      </Column>
      {list === 'shopping' && !(typing && portrait) && <Keyboard onKey={addGrocery} />}
    </Column>
  );
}

export function ListsScreen({ params }: ScreenProps<'Lists'>): ReactNode {
  const [list, setList] = useState(params.list ?? 'shopping');
  return (
    <Screen
      title={say.title}
      actions={<Choice tabs label={say.title} options={TABS} value={list} onChange={setList} />}
    >
      <ListPane list={list} />
    </Screen>
  );
}
