import { StackRouter, createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The native stack's own web view measures headers and safe areas, which these pages do not have. */
function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({ covered: { display: 'none' } });
