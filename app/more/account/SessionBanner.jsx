import { useNavigation } from '@react-navigation/native';

import Banner from '../../../components/Banner';
import { useAppStore } from '../../../context/AppContext';

/** Asks the user to sign in again once the server has refused the token; otherwise nothing. */
export default function SessionBanner() {
  const navigation = useNavigation();
  const isSessionExpired = useAppStore('account', (account) => account.isSessionExpired);
  if (!isSessionExpired) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message="Backup is paused. Your log is safe on this phone."
      actionLabel="Sign In Again"
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
