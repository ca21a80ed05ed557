import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

export const Scroller = ({ children }: { children: ReactNode }): ReactNode => (
  <ScrollView alwaysBounceVertical={false} showsVerticalScrollIndicator={false}>
    {children}
  </ScrollView>
);
