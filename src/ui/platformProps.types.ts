import type { PressableProps, TextProps, ViewProps } from 'react-native';

/** What a pressable needs to answer a keyboard. */
export type PressProps = (role: PressableProps['role'], onPress: (() => void) | undefined) => PressableProps;
/** Puts a covered layer out of reach of keyboards and screen readers. */
export type CoveredProps = (covered: boolean) => ViewProps;
/** Lets a keyboard scroll a region that holds no control. */
export type ScrollProps = Pick<ViewProps, 'tabIndex'>;
export type HeadingProps = (level: number) => Pick<ViewProps, 'role'>;
/** Has a screen reader say `text` after a control's name: props for the control, and for the Text in it that shows it. */
export type Description = (
  id: string,
  text: string,
) => { control: Pick<PressableProps, 'accessibilityHint'>; shown: TextProps };
/** Says what a live region has changed to, where the system does not. */
export type Announce = (text: string) => void;
