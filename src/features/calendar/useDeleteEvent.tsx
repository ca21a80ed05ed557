import { useCallback, useState, type ReactNode } from 'react';
import { Events } from '../../board/calendar/events';
import { useBoard } from '../../board/context';
import { isSeries } from '../../domain/events/drafts';
import { deleteScopes, type Opened, type Scope } from '../../domain/events/series';
import { words } from '../../i18n/en/common';
import { editorWords as say } from '../../i18n/en/eventEditor';
import { ScopeDialog } from './ScopeDialog';

/** Asks, then deletes. Render the dialog that it returns. */
export function useDeleteEvent(onDeleted?: () => void): [ask: (opened: Opened) => void, dialog: ReactNode] {
  const board = useBoard();
  const [asking, setAsking] = useState<Opened | null>(null);

  const remove = useCallback(
    async (opened: Opened, scope: Scope) => {
      const outcome = await board.get(Events).remove(opened, scope);
      if (outcome.ok) onDeleted?.();
      else if (outcome.problem.code !== 'notSaved') board.notices.warn(say.problem(outcome.problem));
    },
    [board, onDeleted],
  );

  const ask = useCallback(
    (opened: Opened) => {
      if (deleteScopes(opened).length > 1) return setAsking(opened);
      const title = say.confirmDelete(opened.event.title);
      const detail = isSeries(opened.event) ? say.everyYear : undefined;
      void board.notices
        .confirm({ title, detail, confirm: words.delete, danger: true })
        .then((confirmed) => (confirmed ? remove(opened, 'all') : undefined));
    },
    [board, remove],
  );

  const dialog = asking && (
    <ScopeDialog
      danger
      title={say.confirmDelete(asking.event.title)}
      opened={asking}
      scopes={deleteScopes(asking)}
      onChoose={(scope) => void remove(asking, scope)}
      onClose={() => setAsking(null)}
    />
  );
  return [ask, dialog];
}
