import type { PressableProps } from 'react-native';

/** For a Press that shows several texts. A tablet's screen reader says its label. */
export const namedByContent: Pick<PressableProps, 'aria-label'> = {};
