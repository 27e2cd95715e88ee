import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';
import { AppContext } from '../context/AppContext';
import { useStyles } from '../context/ThemeContext';
import { getTelephoneUrl, groupEmergencyContacts } from '../domain/emergency';
import { describeError } from '../domain/errors';
import { detectRegionCode } from '../domain/regions';
import { getBundled } from '../services/reference/referenceStore';
import AppText from './AppText';
import Button from './Button';
import EmptyState from './EmptyState';

// The settings and the databases may be what failed, so this reads neither.
function getEmergencyPhone(locale) {
  const regionCode = detectRegionCode(locale);
  const contacts = regionCode ? getBundled('emergency-contacts', regionCode) : [];
  return groupEmergencyContacts(contacts).emergencyContact.phone;
}

/** Fills the window when the app cannot go on, and offers a restart and the emergency number. */
export default function FailureScreen({ title, error, platform }) {
  const { dialer, system } = platform;
  const styles = useStyles(createStyles);
  const phone = getEmergencyPhone(system.getLocale());
  const message = describeError(
    error,
    'Everything you saved is still on this phone. If a restart doesn’t help, update Tidemark. Don’t uninstall it, as that would erase your log.',
  );
  return (
    // The screen replaces AppProvider, and its components read only the platform.
    <AppContext value={{ platform }}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState icon="help-buoy-outline" tone="warning" title={title} message={message}>
            <Button label="Restart Tidemark" icon="refresh-outline" onPress={system.restart} />
          </EmptyState>
          <AppText variant="secondary" color="textMuted" style={styles.emergencyText}>
            In an emergency, call Mayday on VHF channel 16, or phone for help.
          </AppText>
          <Button
            label={`Dial ${phone}`}
            icon="call"
            variant="dangerSecondary"
            onPress={() => dialer.open(getTelephoneUrl(phone))}
          />
        </ScrollView>
      </SafeAreaView>
    </AppContext>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
    emergencyText: { marginTop: spacing.md, textAlign: 'center' },
  });
