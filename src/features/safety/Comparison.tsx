import type { ReactNode } from 'react';
import type { Counts } from '../../board/safety/reading';
import { backupWords as say } from '../../i18n/en/backup';
import { Column, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

interface ComparisonProps {
  counts: Counts;
  /** Heads the column of what would replace the board. */
  other: string;
  /** A row as one sentence, for a screen reader. */
  spoken: (things: string, other: number, board: number) => string;
}

/** How much the board holds now, beside a backup or a snapshot. */
export function Comparison({ counts, other, spoken }: ComparisonProps): ReactNode {
  const styles = useStyles();
  const rows = Object.entries(say.things).flatMap(([table, name]) => {
    const row = counts.find((entry) => entry.table === table);
    return row && (row.backup + row.board > 0 || table === 'events') ? [{ ...row, name }] : [];
  });
  return (
    <Column gap="half" style={styles.table}>
      <Row gap="half" aria-hidden style={styles.heads}>
        {[say.onBoard, other].map((head) => (
          <Text key={head} size="caption" tone="muted" weight="medium" style={styles.number}>
            {head}
          </Text>
        ))}
      </Row>
      {rows.map(({ name, backup, board }) => (
        <Row key={name} gap="half" accessible role="group" aria-label={spoken(name, backup, board)}>
          <Text size="label" grow>
            {name}
          </Text>
          <Text size="label" tone="muted" style={styles.number}>
            {board}
          </Text>
          <Text size="label" weight="bold" style={styles.number}>
            {backup}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, gap }) => ({
  table: { padding: gap, borderRadius: dp(18), backgroundColor: colors.background },
  heads: { justifyContent: 'flex-end' },
  number: { minWidth: fonts.label.fontSize * 3.6, textAlign: 'right' },
}));
