import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { spacing } from '../../config/theme';
import { useIsOnline, usePlatform } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useStyles } from '../../context/ThemeContext';

const FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No signal',
    message: 'This page needs a connection. Try again when you’re back in range.',
  },
  notFound: {
    icon: 'help-circle-outline',
    title: 'This page has moved',
    message: 'The agency has changed its website. Look for the page from its home page.',
  },
  unreachable: {
    icon: 'alert-circle-outline',
    title: 'This page didn’t load',
    message: 'The signal may be weak, or the website may be down.',
  },
};

/** The in-app browser. Route params: `url` and `title`. */
export default function WebPageScreen({ navigation, route }) {
  const { url, title } = route.params;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { WebPage, system } = usePlatform();
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const [page, setPage] = useState({ url, progress: 0, hasLoaded: false, failure: null });
  const updatePage = (changes) => setPage((current) => ({ ...current, ...changes }));

  // A page that has loaded stays readable when the signal drops.
  const failure = !isOnline && !page.hasLoaded ? 'offline' : page.failure;
  const { host, origin } = new URL(page.url);

  function loadPage(nextUrl) {
    navigation.setParams({ url: nextUrl });
    setPage({ url: nextUrl, progress: 0, hasLoaded: false, failure: null });
  }

  const openInBrowser = () =>
    system.openUrl(page.url).catch((error) => showError('Couldn’t open the browser', error));

  if (failure) {
    return (
      <Screen title={title}>
        <EmptyState tone="warning" {...FAILURES[failure]}>
          {failure === 'unreachable' && (
            <Button label="Retry" icon="refresh-outline" onPress={() => loadPage(page.url)} />
          )}
          {failure === 'notFound' && (
            <Button label="Open Home Page" onPress={() => loadPage(origin)} />
          )}
          <Button label="Go Back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={<IconButton icon="open-outline" label="Open in browser" onPress={openInBrowser} />}
    >
      <View style={styles.addressBar}>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {host}
        </AppText>
        {page.progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar fraction={page.progress} label="Loading the page" />
          </View>
        )}
      </View>
      <View style={[styles.page, { marginBottom: insets.bottom }]}>
        <WebPage
          url={url}
          onNavigate={(nextUrl) => updatePage({ url: nextUrl })}
          onProgress={(progress) => updatePage({ progress })}
          onLoad={() => updatePage({ progress: 1, hasLoaded: true })}
          onFailure={(reason) => updatePage({ failure: reason })}
        />
      </View>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    addressBar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 6,
      backgroundColor: colors.chip,
    },
    progress: { flex: 1 },
    page: { flex: 1 },
  });
