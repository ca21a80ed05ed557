import type { ReactNode } from 'react';
import type { Opened, Scope } from '../../domain/events/series';
import { words } from '../../i18n/en/common';
import { editorWords as say } from '../../i18n/en/eventEditor';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useLocale } from '../../ui/locale';
import { LinkRow } from '../../ui/rows';

interface ScopeDialogProps {
  title: string;
  opened: Opened;
  scopes: readonly Scope[];
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

/** Asks how much of a series is meant. */
export function ScopeDialog({ title, opened, scopes, onChoose, onClose }: ScopeDialogProps): ReactNode {
  const day = useLocale().wording.date(opened.date, 'long');
  return (
    <Dialog title={title} onClose={onClose} actions={<Button grow label={words.cancel} onPress={onClose} />}>
      {scopes.map((scope) => (
        <LinkRow
          key={scope}
          label={say.scopes[scope]}
          detail={say.scopeDetail(scope, day)}
          onPress={() => {
            onClose();
            onChoose(scope);
          }}
        />
      ))}
    </Dialog>
  );
}
