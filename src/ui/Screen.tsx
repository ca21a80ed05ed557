import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Children, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { words } from '../i18n/en/common';
import { Column, Row } from './Box';
import { Button } from './Button';
import { useArrivalFocus } from './focus';
import { Later } from './Later';
import { useGo } from './navigation';
import { headingProps, scrollProps } from './platformProps';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';

interface ScreenProps {
  title: string;
  /** Pages have a Back button; tabs do not. */
  back?: boolean;
  /** Buttons beside the title. They wrap under it when there is no room. */
  actions?: ReactNode;
  /** For forms. Without it the content fills the screen and does its own scrolling. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, back, actions, scroll, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const screen = useRef<View>(null);
  useArrivalFocus(screen);
  // A tab answers the tap with its title first. A page cannot wait: Safari shows a keyboard only during the tap.
  const content = back ? children : <Later>{children}</Later>;
  return (
    <View ref={screen} tabIndex={-1} onAccessibilityEscape={go.back} style={styles.screen}>
      <Row wrap gap="half" style={styles.header}>
        <Row style={styles.title}>
          {back && <Button iconOnly icon={ArrowLeft} label={words.back} onPress={go.back} />}
          <Text size="title" weight="bold" lines={1} style={styles.shrink} {...headingProps(1)}>
            {title}
          </Text>
        </Row>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" {...scrollProps}>
          {content}
        </ScrollView>
      ) : (
        <Column grow style={styles.content}>
          {content}
        </Column>
      )}
    </View>
  );
}

/** Puts its children side by side on a wide screen, and one under another on an upright one. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { portrait, phone } = useTheme();
  const styles = useStyles();
  const side = !portrait && !phone;
  return (
    <Column style={side && styles.side}>
      {Children.map(children, (child) => child && <Column grow={side}>{child}</Column>)}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, gap, target }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { padding: gap },
  title: { flexGrow: 1, maxWidth: '100%', minHeight: target },
  shrink: { flexShrink: 1 },
  content: { gap, paddingHorizontal: gap, paddingBottom: gap },
  side: { flexDirection: 'row', alignItems: 'flex-start' },
}));
