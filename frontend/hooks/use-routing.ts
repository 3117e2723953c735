import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from '@/config/routes';

export const useStack = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

export const useParams = <Name extends keyof StackRoutes>() =>
  useRoute<RouteProp<StackRoutes, Name>>().params as StackRoutes[Name];

/** Closes every pushed screen and shows a tab. */
export function useOpenTab() {
  const stack = useStack();
  return (screen: keyof TabRoutes) => stack.navigate('Tabs', { screen }, { pop: true });
}
