import type { PressableProps } from 'react-native';

/** Voice control needs a name made of the words on screen (WCAG 2.5.3), so the browser builds it from them. */
export const namedByContent: Pick<PressableProps, 'aria-label'> = { 'aria-label': undefined };
