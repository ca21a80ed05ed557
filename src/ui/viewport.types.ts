import type { ReactNode } from 'react';

export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

/** The window, at the size it has with no keyboard showing. */
export interface Viewport {
  readonly width: number;
  readonly height: number;
  /** The system's text size, where 1 is normal. */
  readonly fontScale: number;
  readonly insets: Insets;
}

export interface WindowProps {
  /** Called for every touch and key. */
  onActivity: () => void;
  children: (viewport: Viewport, keyboardOpen: boolean) => ReactNode;
}
