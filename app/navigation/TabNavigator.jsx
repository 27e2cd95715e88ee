import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import { useAppStore } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { isCourseUnderway } from '../../domain/course';
import { PAGES, TABS } from './routes';

const TAB_BAR_HEIGHT = 56;
const BADGE_SIZE = 10;
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabStack({ route }) {
  const { name, HomeScreen } = TABS.find((tab) => tab.name === route.name);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={`${name}Home`} component={HomeScreen} />
      {Object.entries(PAGES).map(([pageName, Page]) => (
        <Stack.Screen key={pageName} name={pageName} component={Page} />
      ))}
    </Stack.Navigator>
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
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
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
