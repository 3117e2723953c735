import '@/locales';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { STACK_PATHS } from '@/config/routes';
import { hideToast } from '@/stores/toast';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Shows one screen in a real stack. Other routes are blank; `currentRoute()` tells where it navigated. */
export async function renderScreen(name, component, params?) {
  const navigation = createNavigationContainerRef();
  hideToast();
  render(
    <NavigationContainer ref={navigation} initialState={{ index: 1, routes: [{ name: 'Tabs' }, { name, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {[...new Set(['Tabs', ...Object.keys(STACK_PATHS), name])].map((route) => (
          <Stack.Screen key={route} name={route} component={route === name ? component : Elsewhere} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => undefined);
  return { currentRoute: () => navigation.getCurrentRoute() };
}
