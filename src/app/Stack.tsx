import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

const { Navigator, Screen } = createNativeStackNavigator<ParamListBase>();

// Wet glass makes stray swipes, and a slide is time in which a tap does nothing.
const OPTIONS = { headerShown: false, gestureEnabled: false, animation: 'none' } as const;

export const Stack = {
  Navigator: ({ children }: { children: ReactNode }): ReactNode => (
    <Navigator screenOptions={OPTIONS}>{children}</Navigator>
  ),
  Screen,
};
