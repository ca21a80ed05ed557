import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import type { Outcome } from '../../board/board';
import { useBoard, useDraft } from '../../board/context';
import type { ImportProblem } from '../../board/exchange/calendarImport';
import { words } from '../../i18n/en/common';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Button } from '../../ui/Button';
import { useGo } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';

interface PreviewScreenProps {
  /** The family has changed something that leaving would lose. */
  edited: boolean;
  ready: boolean;
  store: () => Promise<Outcome<ImportProblem>>;
  children: ReactNode;
}

const wordsFor = (problem: ImportProblem): string =>
  problem.code === 'boardFull' || problem.code === 'sameTarget'
    ? say[problem.code]
    : words.textProblem(problem, say.aName);

/** The frame of both previews, with the button that stores what they show. */
export function PreviewScreen({ edited, ready, store, children }: PreviewScreenProps): ReactNode {
  const board = useBoard();
  const go = useGo();
  const [saving, setSaving] = useState(false);
  const busy = useRef(false);
  useDraft(edited);

  async function save(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    const outcome = await board.presence.during(store);
    if (outcome.ok) return go.done();
    if (outcome.problem.code !== 'notSaved') board.notices.warn(wordsFor(outcome.problem));
    busy.current = false;
    setSaving(false);
  }

  const button = (
    <Button
      kind="primary"
      icon={Check}
      label={saving ? say.saving : say.import}
      disabled={saving || !ready}
      onPress={save}
    />
  );
  return (
    <Screen title={say.preview} back scroll actions={button}>
      {children}
    </Screen>
  );
}
