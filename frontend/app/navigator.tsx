import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { ErrorBoundary } from '@/components/shell/error-boundary';
import { SchemeContext, usePalette } from '@/components/ui/tokens';
import { API_URL } from '@/config/api';
import { STACK_PATHS, TAB_PATHS, type PushedRoute, type StackRoutes } from '@/config/routes';
import { screenFor, useScreensAhead } from './screen-loader';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['doorcatalog://', API_URL],
  // The tabs lie under every linked screen, so that Back always leads somewhere.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
};

export function Navigator() {
  const { page, card, ink, line, link, fill } = usePalette();
  const base = useContext(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { background: page, card, text: ink, border: line, primary: link, notification: fill };
  useScreensAhead();
  return (
    <NavigationContainer linking={LINKING} theme={{ ...base, colors }}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, so a swipe along a row of options would close the screen.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {(Object.keys(STACK_PATHS) as PushedRoute[]).map((name) => (
          <Stack.Screen key={name} name={name} getComponent={() => screenFor(name)} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
