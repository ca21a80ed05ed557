import type { ReactNode } from 'react';

/** A plain element, so that Home does not wait for the code of react-native-web's ScrollView. */
export const Scroller = ({ children }: { children: ReactNode }): ReactNode => (
  <main style={{ flex: '1 1 0', overflowX: 'hidden', overflowY: 'auto', scrollbarWidth: 'none' }}>{children}</main>
);
