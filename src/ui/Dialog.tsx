import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { words } from '../i18n/en/common';
import { Row } from './Box';
import { Button } from './Button';
import { Layer } from './Layers';
import { ModalView } from './ModalView';
import { headingProps, scrollProps } from './platformProps';
import { Text } from './Text';
import { themedStyles } from './theme';

interface DialogProps {
  title: string;
  /** A tap outside does not call this: wet glass makes stray taps. */
  onClose: () => void;
  /** Buttons that stay in view under the content. A dialog without them gets a Close button. */
  actions?: ReactNode;
  wide?: boolean;
  /** Set when a field inside has `autoFocus`, so that the keyboard stays up. */
  hasField?: boolean;
  children?: ReactNode;
}

/** Shows while it is mounted. */
export const Dialog = (props: DialogProps): ReactNode => (
  <Layer level="dialog" onBack={props.onClose}>
    <Panel {...props} />
  </Layer>
);

function Panel({ title, onClose, actions, wide, hasField, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scrim}>
      <ModalView label={title} hasField={hasField} style={[styles.panel, wide && styles.wide]}>
        <Row>
          <Text weight="bold" grow lines={4} {...headingProps(2)}>
            {title}
          </Text>
          {!actions && <Button iconOnly icon={X} label={words.close} onPress={onClose} />}
        </Row>
        {children ? (
          <ScrollView
            style={styles.body}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : null}
        {actions && (
          <Row wrap gap="half">
            {actions}
          </Row>
        )}
      </ModalView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, gap, half, insets, night, pad, phone, radius, target }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: insets.top + half,
    paddingBottom: insets.bottom + half,
    paddingHorizontal: Math.max(insets.left, insets.right) + half,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: Math.max(dp(640), target * 8.5),
    maxHeight: '100%',
    gap,
    padding: phone ? pad : dp(28),
    borderRadius: radius,
    borderWidth: night ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wide: { maxWidth: Math.max(fonts.label.fontSize * 44, target * 14) },
  // The inset leaves room for focus rings, which the scroller would clip.
  body: { flexGrow: 0, flexShrink: 1, margin: -4 },
  content: { gap, padding: 4 },
}));
