import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { spacing } from '../../../config/theme';
import { useAppStore, usePlatform } from '../../../context/AppContext';
import { addEmailLineBreak } from '../../../domain/lineBreaks';
import SyncStatus from './SyncStatus';

/** The account section of More: an invitation to sign in, or the account and its backup. */
export default function AccountCard() {
  const navigation = useNavigation();
  const email = useAppStore('account', (account) => account.email);
  const { serverUrl } = usePlatform();

  // A build with no server address has nothing to sign in to.
  if (!serverUrl) return null;
  if (email !== null) {
    return (
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Account"
          subtitle={addEmailLineBreak(email)}
          onPress={() => navigation.push('Account')}
        />
        <SyncStatus />
      </RowGroup>
    );
  }
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle icon="cloud-upload-outline" size={48} />
        <View style={styles.texts}>
          <AppText variant="strong">Your log is only on this phone</AppText>
          <AppText variant="secondary" color="textMuted">
            Sign in to back it up, and to see it on your other phones.
          </AppText>
        </View>
      </View>
      <Button label="Sign In" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
