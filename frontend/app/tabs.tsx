import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/shell/error-boundary';
import { Icon } from '@/components/ui/icon';
import { FONTS, RADIUS, makeStyles, usePalette } from '@/components/ui/tokens';
import type { TabRoutes } from '@/config/routes';
import { useAlertCount, useOrderAlerts } from '@/hooks/use-order-alerts';
import { useBasketCount } from '@/stores/basket';
import { screenFor } from './screen-loader';
import { HomeRoute } from './screens/home';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home', Doors: 'albums', Saved: 'bookmark', Basket: 'bag', MyOrders: 'receipt' } as const;

const useStyles = makeStyles((colors) => ({
  tile: { width: 44, height: 32, borderRadius: RADIUS.s, alignItems: 'center', justifyContent: 'center' },
  active: { backgroundColor: `${colors.link}1A` },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    marginTop: 3,
    marginHorizontal: -5,
    maxWidth: 200,
  },
  badge: { fontFamily: FONTS.semibold, fontSize: 11, color: colors.onFill, backgroundColor: colors.fill, end: -8 },
  alert: { color: colors.card, backgroundColor: colors.bad },
}));

export function Tabs() {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const counts: Partial<Record<keyof TabRoutes, number>> = { Basket: useBasketCount(), MyOrders: useAlertCount() };
  useOrderAlerts();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({ route: { name } }) => {
        const count = counts[name] ?? 0;
        const countedLabel = name === 'Basket' ? 'common.basketWithCount' : 'orders.tabWithAlerts';
        return {
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.inkFaint,
          tabBarStyle: { height: 64 + bottom, paddingTop: 3 },
          tabBarLabel: t(`common.tabs.${name}`),
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarAccessibilityLabel: count > 0 ? t(countedLabel, { count }) : t(`common.tabs.${name}`),
          tabBarBadge: count > 99 ? '99+' : count || undefined,
          tabBarBadgeStyle: [styles.badge, name === 'MyOrders' && styles.alert],
          tabBarIcon: ({ focused }) => (
            <View style={[styles.tile, focused && styles.active]}>
              <Icon
                name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
                size={23}
                color={focused ? 'link' : 'inkFaint'}
              />
            </View>
          ),
        };
      }}
    >
      <Tab.Screen name="Home" component={HomeRoute} />
      {(['Doors', 'Saved', 'Basket', 'MyOrders'] as const).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={() => screenFor(name)} />
      ))}
    </Tab.Navigator>
  );
}
