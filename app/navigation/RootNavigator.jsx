import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import FeedbackProvider from '../../components/feedback/FeedbackProvider';
import { useServices, useStores } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import BackgroundTasks from './BackgroundTasks';
import { getLaunchState } from './getLaunchState';
import { MODALS } from './routes';
import TabNavigator from './TabNavigator';

// Only a swipe from the edge closes a screen, so that a stray one cannot close Emergency on iOS 26.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const Stack = createNativeStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

/** The tabs and the screens that cover them. At launch it reopens any form that has a draft. */
export default function RootNavigator() {
  const theme = useTheme();
  const { drafts } = useServices();
  const stores = useStores();
  const [launchState] = useState(() => getLaunchState(stores));
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  async function reopenDrafts() {
    for (const { routeName, params, values } of await drafts.getAll()) {
      navigationRef.navigate(routeName, { ...params, draft: values });
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={launchState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={reopenDrafts}
    >
      <FeedbackProvider>
        <BackgroundTasks />
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Cards, not native modals: on iOS those would cover the app's dialogs and sheets. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
            {Object.entries(MODALS).map(([name, loadScreen]) => (
              <Stack.Screen key={name} name={name} getComponent={loadScreen} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </FeedbackProvider>
    </NavigationContainer>
  );
}
