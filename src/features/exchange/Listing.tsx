import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { LEFT_OUT, type Remark } from '../../domain/exchange/incoming';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Column } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Text, type Tone } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

interface ListingProps<T> {
  icon: LucideIcon;
  tone: Tone;
  heading: (count: number) => string;
  items: readonly T[];
  describe: (item: T) => [title: string, detail: string];
  /** Shows its first items without being asked. */
  open?: boolean;
}

const FIRST = 4;
const MORE = 40;

/** A count that opens to name what it counts, a page at a time. Nothing if the count is none. */
export function Listing<T>({ icon, tone, heading, items, describe, open }: ListingProps<T>): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState(open ? FIRST : 0);
  if (items.length === 0) return null;
  const label = heading(items.length);
  return (
    <Column gap="none">
      <Press
        label={label}
        aria-expanded={shown > 0}
        onPress={() => setShown(shown > 0 ? 0 : FIRST)}
        style={styles.heading}
      >
        <Icon icon={icon} tone={tone} />
        <Text size="label" weight="bold" grow>
          {label}
        </Text>
        <Icon icon={shown > 0 ? ChevronUp : ChevronDown} tone="muted" />
      </Press>
      {shown > 0 && (
        <Column gap="half" style={styles.items}>
          {items
            .slice(0, shown)
            .map(describe)
            .map(([title, detail], index) => (
              <Column key={index} gap="none">
                <Text size="label" lines={2}>
                  {title}
                </Text>
                <Text size="caption" tone="muted">
                  {detail}
                </Text>
              </Column>
            ))}
          {items.length > shown && (
            <Button label={`${say.showMore}: ${label}`} text={say.showMore} onPress={() => setShown(shown + MORE)} />
          )}
        </Column>
      )}
    </Column>
  );
}

const rankOf = ({ reason }: Remark): number => (LEFT_OUT as readonly string[]).indexOf(reason);
const describeRemark = ({ title, reason }: Remark): [string, string] => [title || say.untitled, say.reasons[reason]];

/** What a file holds that the board leaves out or shows differently, the gravest first. */
export function Remarks({ remarks }: { remarks: readonly Remark[] }): ReactNode {
  const leftOut = remarks.filter((remark) => rankOf(remark) >= 0).sort((a, b) => rankOf(a) - rankOf(b));
  const altered = remarks.filter((remark) => rankOf(remark) < 0);
  return (
    <>
      <Listing open icon={EyeOff} tone="danger" heading={say.leftOut} items={leftOut} describe={describeRemark} />
      <Listing open icon={Info} tone="orange" heading={say.altered} items={altered} describe={describeRemark} />
    </>
  );
}

const useStyles = themedStyles(({ colors, dp, gap }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap },
  items: { marginLeft: dp(14), paddingLeft: dp(14) + gap, borderLeftWidth: 2, borderLeftColor: colors.raised },
}));
