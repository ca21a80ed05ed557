import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Hearing } from '../../board/timers/hearing';
import { timerWords as say } from '../../i18n/en/timers';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

/** Why a timer might not be heard, each with its fix: those that need something done, or the others. */
export const Risks = observer(function Risks({ urgent }: { urgent: boolean }): ReactNode {
  const { risks } = useStore(Hearing);
  const styles = useStyles();
  if (risks.length === 0 && !urgent)
    return (
      <Text size="caption" tone="muted" center>
        {say.lockedNote}
      </Text>
    );
  return risks
    .filter((risk) => risk.urgent === urgent)
    .map(({ code, fix }) => (
      <Row key={code} wrap gap="half" style={[styles.risk, urgent && styles.urgent]}>
        <Row style={styles.message}>
          <Icon icon={urgent ? BellOff : Info} tone={urgent ? 'danger' : 'muted'} />
          <Text
            grow
            role={urgent ? 'alert' : 'status'}
            aria-live="polite"
            size={urgent ? 'label' : 'caption'}
            tone={urgent ? 'text' : 'muted'}
          >
            {say.risks[code]}
          </Text>
        </Row>
        {fix && <Button kind={urgent ? 'primary' : 'secondary'} label={fix.label} onPress={fix.run} />}
      </Row>
    ));
});

const useStyles = themedStyles(({ colors, fonts, half, pad, radius }) => ({
  risk: { justifyContent: 'flex-end', paddingLeft: pad },
  urgent: { padding: half, borderRadius: radius, backgroundColor: colors.hues.red.tint },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: fonts.label.fontSize * 16 },
}));
