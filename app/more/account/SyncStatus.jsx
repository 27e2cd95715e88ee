import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconCircle from '../../../components/IconCircle';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../config/theme';
import { useAppStore } from '../../../context/AppContext';
import { useNow } from '../../../context/useNow';
import { summarizeSync } from '../../../domain/syncSummary';
import { useBacklog } from './useBacklog';

const APPEARANCES = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  syncing: { icon: 'sync-outline', tone: 'primary' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  expired: { icon: 'key-outline', tone: 'warning' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
};

/**
 * How the log stands with its backup, with the action that moves it on.
 * @param {boolean} [hasSyncNow] Offers a sync even when nothing is waiting.
 */
export default function SyncStatus({ hasSyncNow = false }) {
  const navigation = useNavigation();
  const { syncStatus: status, isSessionExpired, retrySync } = useAppStore('account');
  const { data: backlog } = useBacklog();
  const now = useNow();
  const [isRetrying, setIsRetrying] = useState(false);
  if (!backlog) return null;

  const { state, title, message, fraction } = summarizeSync({
    status,
    backlog,
    isSessionExpired,
    now,
  });
  const canRetry = state === 'offline' || state === 'failed';

  async function retry() {
    setIsRetrying(true);
    await retrySync();
    setIsRetrying(false);
  }

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <IconCircle {...APPEARANCES[state]} />
        <View style={styles.texts}>
          <AppText variant="strong" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
      {state === 'expired' && (
        <Button label="Sign In Again" onPress={() => navigation.navigate('SignIn')} />
      )}
      {(canRetry || (hasSyncNow && state === 'synced')) && (
        <Button
          label={canRetry ? 'Retry' : 'Sync Now'}
          icon="refresh-outline"
          variant="secondary"
          isLoading={isRetrying || status.isRetrying}
          onPress={retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
