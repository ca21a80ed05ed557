/**
 * React Native for the web build: react-native-web, with a short cut for the three components that make up nearly
 * every screen. The library gives each of them layout, gesture and hover hooks, which is most of the cost of opening a
 * screen. One that uses none of those is drawn here as a bare element; any other goes to the library.
 */
import { createContext, useContext, useState, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react';
import type { PressableProps, TextProps, ViewProps } from 'react-native';
import * as Web from 'react-native-web';

export * from 'react-native-web';

const VIEW_PROPS = new Set(['style', 'children', 'role', 'tabIndex', 'id', 'inert']);
const TEXT_PROPS = new Set(['style', 'children', 'numberOfLines', 'allowFontScaling']);
const PRESS_PROPS = new Set([...VIEW_PROPS, 'disabled', 'onPress', 'onKeyDown', 'delayPressIn', 'accessibilityHint']);

/** Going from one kind to the other rebuilds the children. So a prop counts even while unset, and must not come and go. */
function hasOnly(props: object, known: ReadonlySet<string>, aria: boolean): boolean {
  for (const name in props) if (!known.has(name) && !(aria && name.startsWith('aria-'))) return false;
  return true;
}

const BOX = { position: 'relative', boxSizing: 'border-box', flexShrink: 0, minWidth: 0, minHeight: 0 };

/** The library takes any CSS, though its types name only what a tablet has. */
const create = Web.StyleSheet.create as <S extends Record<string, object>>(styles: S) => S;

// Styles whose names end in $raw go under all others.
const styles = create({
  view$raw: {
    ...BOX,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    alignContent: 'flex-start',
    zIndex: 0,
    margin: 0,
    padding: 0,
    border: '0 solid',
    background: 'none',
    listStyle: 'none',
  },
  text$raw: { ...BOX, font: '14px System', border: '0 solid', whiteSpace: 'pre-wrap', overflowWrap: 'break-word' },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: { maxWidth: '100%', overflow: 'hidden', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  enabled: { cursor: 'pointer' },
});

export function View(props: ViewProps): ReactNode {
  if (!hasOnly(props, VIEW_PROPS, true)) return <Web.View {...props} />;
  return Web.unstable_createElement('div', { ...props, style: [styles.view$raw, props.style] });
}

const InText = createContext(false);
const clamps = new Map<number, object>([[1, styles.oneLine]]);

function clampTo(lines: number): object | undefined {
  if (!clamps.has(lines)) clamps.set(lines, [styles.lines, create({ to: { WebkitLineClamp: lines } }).to]);
  return clamps.get(lines);
}

export function Text(props: TextProps): ReactNode {
  const nested = useContext(InText);
  const { children, numberOfLines, style } = props;
  if (nested || (typeof children === 'object' && children) || !hasOnly(props, TEXT_PROPS, false)) {
    return (
      <InText value>
        <Web.Text {...props} />
      </InText>
    );
  }
  const [className, inline] = Web.StyleSheet.resolve([
    styles.text$raw,
    numberOfLines ? clampTo(numberOfLines) : null,
    style,
  ]);
  return (
    <div dir="auto" className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}

type BareProps = Omit<PressableProps, 'onPress'> & {
  onPress?: (event: MouseEvent | KeyboardEvent) => void;
  onKeyDown?: (event: KeyboardEvent) => void;
  delayPressIn?: number;
};

function BarePressable({ onPress, onKeyDown, delayPressIn: _, style, disabled, ...rest }: BareProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const release = (): void => setPressed(false);
  const handlers = !disabled && {
    onPointerDown: () => setPressed(true),
    onPointerUp: release,
    onPointerLeave: release,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      onPress?.(event);
    },
    onKeyDown(event: KeyboardEvent) {
      onKeyDown?.(event);
      // A button turns Enter into a click by itself.
      if (event.key !== 'Enter' || event.repeat || rest.role === 'button') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  const own = typeof style === 'function' ? style({ pressed: pressed && !disabled }) : style;
  return Web.unstable_createElement('div', {
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled,
    disabled,
    ...rest,
    ...handlers,
    style: [styles.view$raw, !disabled && styles.enabled, own],
  });
}

export const Pressable = (props: PressableProps): ReactNode =>
  hasOnly(props, PRESS_PROPS, true) ? <BarePressable {...(props as BareProps)} /> : <Web.Pressable {...props} />;
