import type { KeyboardEvent } from 'react';
import { namedByContent } from './namedByContent';
import type * as Types from './platformProps.types';

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** An arrow key moves among tabs, and among radios also chooses. */
function moveInGroup(event: KeyboardEvent<HTMLElement>, role: 'tab' | 'radio', step: number): void {
  const group = event.currentTarget.closest('[role=tablist], [role=radiogroup]');
  const options = [...(group?.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled])`) ?? [])];
  const next = options[(options.indexOf(event.currentTarget) + step + options.length) % options.length];
  event.preventDefault();
  next?.focus();
  if (role === 'radio') next?.click();
}

export const pressProps: Types.PressProps = (role, onPress) =>
  ({
    delayPressIn: 0,
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const step = ARROWS[event.key];
      if (step && (role === 'tab' || role === 'radio')) moveInGroup(event, role, step);
      // react-native-web presses only buttons with the space bar.
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      onPress?.();
    },
  }) as object;

export const coveredProps: Types.CoveredProps = (covered) => (covered ? { 'aria-hidden': true, inert: true } : {});

export const scrollProps: Types.ScrollProps = { tabIndex: 0 };

export const headingProps: Types.HeadingProps = (level) => ({ role: 'heading', 'aria-level': level });

export const description: Types.Description = (id) => ({
  control: { ...namedByContent, 'aria-describedby': id } as object,
  shown: { id, 'aria-hidden': true },
});

export const announce: Types.Announce = () => {};
