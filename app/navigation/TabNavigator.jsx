import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import { sizes } from '../../config/theme';
import { useAppStore } from '../../context/AppContext';
import { QueriesEnabledContext } from '../../context/queries';
import { useTheme } from '../../context/ThemeContext';
import { isCourseUnderway } from '../../domain/course';
import { PAGES, TABS } from './routes';

const BADGE_SIZE = 10;
// On iOS 26 a swipe anywhere on a page goes back by default, which conflicts with panning a map.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabStack({ route }) {
  const { name, loadHomeScreen } = TABS.find((tab) => tab.name === route.name);
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  return (
    <QueriesEnabledContext value={isCurrentTab}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={`${name}Home`} getComponent={loadHomeScreen} />
        {Object.entries(PAGES).map(([pageName, loadScreen]) => (
          <Stack.Screen key={pageName} name={pageName} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </QueriesEnabledContext>
  );
}

/** The bottom tabs, each with its own stack of pages. Nav has a dot during a course. */
export default function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isUnderway = useAppStore('course', ({ course }) => isCourseUnderway(course));
  const launchTabName = useAppStore('settings', (settings) => settings.launchTabName);
  return (
    <Tabs.Navigator
      initialRouteName={launchTabName}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: {
          minWidth: BADGE_SIZE,
          height: BADGE_SIZE,
          backgroundColor: colors.primary,
        },
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabStack}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarBadge: name === 'Nav' && isUnderway ? '' : undefined,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
