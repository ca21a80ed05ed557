import type { KeyboardEvent } from 'react';
import type * as Types from './platformProps.types';

export const pressProps: Types.PressProps = (role, onPress) =>
  ({
    delayPressIn: 0,
    // react-native-web presses only buttons with the space bar.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      onPress?.();
    },
  }) as object;

export const coveredProps: Types.CoveredProps = (covered) => (covered ? { 'aria-hidden': true, inert: true } : {});

export const scrollProps: Types.ScrollProps = { tabIndex: 0 };

export const headingProps: Types.HeadingProps = (level) => ({ role: 'heading', 'aria-level': level });
