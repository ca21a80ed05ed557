import type { ReactNode } from 'react';
import type { Opened, Scope } from '../../domain/events/series';
import { words } from '../../i18n/en/common';
import { editorWords as say } from '../../i18n/en/eventEditor';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useLocale } from '../../ui/locale';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

interface ScopeDialogProps {
  title: string;
  opened: Opened;
  scopes: readonly Scope[];
  danger?: boolean;
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

/** Asks how much of a series is meant. */
export function ScopeDialog({ title, opened, scopes, danger, onChoose, onClose }: ScopeDialogProps): ReactNode {
  const styles = useStyles();
  const day = useLocale().wording.date(opened.date, 'long');
  return (
    <Dialog title={title} onClose={onClose} actions={<Button grow label={words.cancel} onPress={onClose} />}>
      {scopes.map((scope) => (
        <Press
          key={scope}
          label={`${say.scopes[scope]}: ${say.scopeDetail(scope, day)}`}
          onPress={() => {
            onClose();
            onChoose(scope);
          }}
          style={[styles.option, danger && styles.danger]}
        >
          <Text size="label" weight="bold" tone={danger ? 'danger' : 'accent'}>
            {say.scopes[scope]}
          </Text>
          <Text size="caption">{say.scopeDetail(scope, day)}</Text>
        </Press>
      ))}
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, dp, gap, pad }) => ({
  option: {
    justifyContent: 'center',
    paddingHorizontal: pad,
    paddingVertical: gap,
    borderRadius: dp(18),
    backgroundColor: colors.hues.blue.tint,
  },
  danger: { backgroundColor: colors.hues.red.tint },
}));
