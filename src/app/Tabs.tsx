import { TabRouter, createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Only the tab in use is mounted, so the others do no work. The rail lies outside, so there is no bar to draw. */
function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, { children, backBehavior: 'none' });
  return <NavigationContent>{descriptors[state.routes[state.index]?.key ?? '']?.render()}</NavigationContent>;
}

export const Tabs = createNavigatorFactory(TabNavigator)();
