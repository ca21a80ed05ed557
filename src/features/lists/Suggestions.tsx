import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from '../../board/context';
import { Purchases } from '../../board/lists/purchases';
import { entryFrom } from '../../domain/lists/entry';
import { LIST_LIMITS } from '../../domain/lists/items';
import { suggested } from '../../domain/lists/purchases';
import { briefly } from '../../domain/lists/shown';
import { isLongerThan, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import { Button } from '../../ui/Button';
import { themedStyles } from '../../ui/theme';
import { lookOf } from './keyLooks';

const MOST = 5;

interface SuggestionsProps {
  typed: string;
  onPick: (text: string, quantity: number) => void;
}

/** What the family has bought before. A quantity that has been typed carries over: "2 hum" offers two of Hummus. */
export const Suggestions = observer(function Suggestions({ typed, onPick }: SuggestionsProps): ReactNode {
  const purchases = useStore(Purchases);
  const styles = useStyles();
  if (typed === '' || isLongerThan(typed, LIST_LIMITS.text)) return null;
  const { text: start, quantity } = entryFrom(oneLine(typed));
  const found = suggested(purchases.all, start, MOST);
  return (
    found.length > 0 && (
      <ScrollView
        horizontal
        // In a browser, only what has this name scrolls sideways.
        id="sideways"
        role="group"
        aria-label={say.suggestions}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {found.map(({ id, text }) => {
          const shown = briefly({ text, quantity });
          return (
            <Button
              key={id}
              icon={lookOf(text).icon}
              label={say.suggestion(shown)}
              text={shown}
              onPress={() => onPick(text, quantity)}
            />
          );
        })}
      </ScrollView>
    )
  );
});

const useStyles = themedStyles(({ half }) => ({ strip: { flexGrow: 0, flexShrink: 0 }, chips: { gap: half } }));
