import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useStores } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { describeRecordCounts } from '../../../domain/syncSummary';
import CodeStep from './CodeStep';
import EarlierLogStep from './EarlierLogStep';
import EmailStep from './EmailStep';

/** Signs in by emailed code: the address, the code, and rarely a question about an earlier log. */
export default function SignInScreen({ navigation }) {
  const { account, settings } = useStores();
  const { showError, showSuccess } = useFeedback();
  const [expiredEmail] = useState(() => account.getState().email);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [earlierLog, setEarlierLog] = useState(null);

  const signingIn = useMutation({
    mutationFn({ credentials, ...options }) {
      // Signing in again after an expired session leaves this phone's own preferences.
      const isNewSignIn = account.getState().email === null;
      if (isNewSignIn && credentials.preferences) settings.setState(credentials.preferences);
      return account.getState().signIn(credentials, options);
    },
    onError: (error) => showError('Not signed in', error),
  });

  // Anything saved while the log is being moved into the account would be left behind.
  usePreventRemove(signingIn.isPending, () => {});

  useEffect(() => {
    if (!signingIn.isSuccess) return;
    showSuccess('Signed in');
    navigation.goBack();
  }, [signingIn.isSuccess, navigation, showSuccess]);

  async function handleVerified(credentials) {
    const counts = await account.getState().countEarlierAccountRecords(credentials);
    // The user closed the screen while the code was being checked.
    if (!navigation.isFocused()) return;
    const recordsText = counts && describeRecordCounts(counts);
    if (recordsText) setEarlierLog({ credentials, recordsText });
    else signingIn.mutate({ credentials });
  }

  function handleCodeSent(address) {
    setEmail(address);
    setIsCodeSent(true);
  }

  if (earlierLog) {
    const { credentials, recordsText } = earlierLog;
    return (
      <EarlierLogStep
        email={credentials.email}
        recordsText={recordsText}
        isBusy={signingIn.isPending}
        onChoose={(shouldEraseEarlierLog) =>
          signingIn.mutate({ credentials, shouldEraseEarlierLog })
        }
      />
    );
  }
  return isCodeSent ? (
    <CodeStep
      email={email}
      isSigningIn={signingIn.isPending}
      onVerified={handleVerified}
      onChangeEmail={expiredEmail ? undefined : () => setIsCodeSent(false)}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      isReauthentication={expiredEmail !== null}
      onCodeSent={handleCodeSent}
    />
  );
}
