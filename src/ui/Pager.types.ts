import type { ReactNode } from 'react';

export interface PagerProps {
  /** Any whole number: pages go on without end both ways. */
  page: number;
  /** Called after a swipe. Buttons change `page` themselves. */
  onChange: (page: number) => void;
  /** Called for the current page and, for the swipe, its two neighbours. */
  renderPage: (page: number) => ReactNode;
}
