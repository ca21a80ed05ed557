import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard } from '../board/context';
import { DOUBLE_TAP_MS } from '../domain/dates';
import { words } from '../i18n/en/common';
import { shellWords } from '../i18n/en/shell';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { NOTICE_LEVEL } from '../ui/Layers';
import { announce } from '../ui/platformProps';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';

export const QuestionDialog = observer(function QuestionDialog(): ReactNode {
  const { notices } = useBoard();
  const { question } = notices;
  if (!question) return null;
  const decline = (): void => notices.answer(false);
  const actions = (
    <>
      <Button grow label={question.cancel ?? words.cancel} onPress={decline} />
      <Button
        grow
        kind={question.danger ? 'destructive' : 'primary'}
        label={question.confirm}
        onPress={() => notices.answer(true)}
      />
    </>
  );
  return (
    <Dialog title={question.title} onClose={decline} actions={actions}>
      {question.detail && (
        <Text size="label" tone="muted">
          {question.detail}
        </Text>
      )}
    </Dialog>
  );
});

/** Undo can appear under the finger that has just deleted something. This takes the second half of a double tap. */
function Shield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

export const NoticeBar = observer(function NoticeBar(): ReactNode {
  const { notices } = useBoard();
  const { notice } = notices;
  const styles = useStyles();
  useEffect(() => {
    if (notice) announce(notice.text);
  }, [notice]);
  // A live region is heard only if it was there before its text.
  if (!notice) return <View aria-live="polite" style={styles.dock} />;
  const { text, tone, action } = notice;
  function act(): void {
    notices.dismiss();
    action?.run();
  }
  return (
    <View aria-live="polite" style={styles.dock}>
      <View role={tone === 'warning' ? 'alert' : 'status'} style={[styles.bar, tone === 'warning' && styles.warning]}>
        {tone === 'warning' && <Icon icon={CircleAlert} tone="onSolid" />}
        <Text size="label" tone="onSolid" weight="medium" style={styles.text}>
          {text}
        </Text>
        {action && <Button label={action.label} onPress={act} style={styles.action} />}
        <Press label={shellWords.dismissMessage} onPress={() => notices.dismiss()} style={styles.close}>
          <Icon icon={X} tone="onSolid" />
        </Press>
        {action && <Shield key={text} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, half, insets, pad, portrait, radius, target }) => ({
  dock: {
    position: 'absolute',
    left: gap,
    right: gap,
    // Where it covers the fewest buttons: over the bottom bar, or in the free middle of a wide screen's title row.
    ...(portrait ? { bottom: insets.bottom + target + gap * 2 } : { top: insets.top + half }),
    alignItems: 'center',
    zIndex: NOTICE_LEVEL,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: half,
    maxWidth: dp(900),
    padding: half,
    paddingLeft: pad,
    borderRadius: radius,
    backgroundColor: colors.text,
    ...(portrait ? { width: '100%' } : {}),
  },
  warning: { backgroundColor: colors.danger },
  text: { flexGrow: 1, flexShrink: 1, marginHorizontal: half },
  action: { maxWidth: '38%' },
  close: { alignItems: 'center', justifyContent: 'center' },
}));
