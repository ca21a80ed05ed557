import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ParamListBase } from '@react-navigation/native';
import { useContext, useLayoutEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardContext } from '../ui/activity';
import type { RouteName } from '../ui/navigation';
import { themedStyles, useTheme } from '../ui/theme';
import { useBackButton } from './backButton';
import { Rail } from './Rail';
import type { Place, Router } from './router';
import { SCREENS, TABS, isTab, type TabName } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const MAIN = 'Tabs';
const PAGES = (Object.keys(SCREENS) as RouteName[]).filter((route) => !isTab(route));
const NO_PARAMS = {};
const UNTITLED = { enabled: false };

interface RouteProps {
  route: { name: string; params?: object };
}

function Page({ route }: RouteProps): ReactNode {
  const Screen = SCREENS[route.name as RouteName] as ComponentType<{ params: object }>;
  return <Screen params={route.params ?? NO_PARAMS} />;
}

const TabScreens = (): ReactNode => (
  <Tabs.Navigator>
    {TABS.map((name) => (
      <Tabs.Screen key={name} name={name} component={Page} />
    ))}
  </Tabs.Navigator>
);

const stateFor = ({
  route: name,
  params,
}: Place): { routes: { name: string; params?: object; state?: { routes: { name: string }[] } }[] } => {
  const routes = [{ name, params }];
  return { routes: isTab(name) ? [{ name: MAIN, state: { routes } }] : routes };
};

export function Navigator({ router, entry }: { router: Router; entry: Place }): ReactNode {
  const { colors, night, portrait } = useTheme();
  const styles = useStyles();
  const keyboardOpen = useContext(KeyboardContext);
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [tab, setTab] = useState<TabName | null>(isTab(entry.route) ? entry.route : null);

  useLayoutEffect(() => {
    router.stack = {
      open({ route, params }) {
        if (isTab(route)) {
          setTab(route);
          navigation.resetRoot(stateFor({ route, params }));
          return true;
        }
        if (navigation.getCurrentRoute()?.name === route) return false;
        navigation.dispatch(StackActions.push(route, params));
        return true;
      },
      pop() {
        if (!navigation.canGoBack()) return false;
        navigation.goBack();
        return true;
      },
    };
    return () => void (router.stack = null);
  }, [router, navigation]);
  // React Navigation has just added its own listener, which knows nothing of dialogs and unsaved forms. The latest wins.
  useBackButton();

  const stack = useMemo(() => {
    const base = night ? DarkTheme : DefaultTheme;
    const theme = { ...base, colors: { ...base.colors, background: colors.background } };
    return (
      <NavigationContainer ref={navigation} theme={theme} initialState={stateFor(entry)} documentTitle={UNTITLED}>
        <Stack.Navigator>
          <Stack.Screen name={MAIN} component={TabScreens} />
          {PAGES.map((name) => (
            <Stack.Screen key={name} name={name} component={Page} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    );
  }, [navigation, entry, night, colors]);

  return (
    <View style={styles.frame}>
      {!(keyboardOpen && portrait) && <Rail current={tab} />}
      <View role="main" style={styles.page}>
        {stack}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ insets, portrait }) => ({
  frame: { flex: 1, flexDirection: portrait ? 'column-reverse' : 'row' },
  page: {
    flex: 1,
    paddingTop: insets.top,
    paddingRight: insets.right,
    ...(portrait ? { paddingLeft: insets.left } : { paddingBottom: insets.bottom }),
  },
}));
