import { useCallback, useContext, useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useStore } from '../../board/context';
import { Lists } from '../../board/lists/lists';
import type { ListProblem } from '../../domain/lists/items';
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

export function ListsScreen({ params }: ScreenProps<'Lists'>): ReactNode {
  const lists = useStore(Lists);
  const { portrait } = useTheme();
  const typing = useContext(KeyboardContext);
  const [list, setList] = useState(params.list ?? 'shopping');
  const [problem, setProblem] = useState<string | null>(null);
  const [latest, setLatest] = useState<{ id: string } | null>(null);

  const report = useCallback(async (adding: Promise<Outcome<ListProblem>>): Promise<boolean> => {
    const outcome = await adding;
    setProblem(outcome.ok ? null : listProblem(outcome.problem));
    if (outcome.ok) setLatest(outcome.changes[0] ?? null);
    return outcome.ok;
  }, []);
  const addGrocery = useCallback(
    (text: string, quantity?: number) => report(lists.addGrocery(text, quantity)),
    [lists, report],
  );
  function show(next: typeof list): void {
    setList(next);
    setProblem(null);
    setLatest(null);
  }

  return (
    <Screen title={say.title} actions={<Choice tabs label={say.title} options={TABS} value={list} onChange={show} />}>
      <Column grow style={!portrait && { flexDirection: 'row' }}>
        <Column gap="half" grow style={{ flex: 6 }}>
          <AddField
            several
            label={say.addItem}
            problem={problem}
            onType={() => setProblem(null)}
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
    </Screen>
  );
}
