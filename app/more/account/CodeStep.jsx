import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import Screen from '../../../components/Screen';
import { sizes, spacing, typography } from '../../../config/theme';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { addEmailLineBreak } from '../../../domain/lineBreaks';
import { describeAccountError } from '../../../services/accounts/accountErrors';
import { requestCode, verifyCode } from '../../../services/api/auth';
import { getErrorCode } from '../../../services/api/errors';
import StepIntroduction from './StepIntroduction';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_exhausted'];

/** Returns the whole seconds until `endTime`. It reads the clock, since timers pause in the background. */
function useSecondsUntil(endTime) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= endTime) return undefined;
    const timeoutId = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timeoutId);
  }, [now, endTime]);
  return Math.ceil(Math.min(Math.max(endTime - now, 0), RESEND_DELAY_MS) / 1000);
}

/**
 * Takes the emailed code, and checks it as soon as its last digit arrives.
 * @param {(credentials: object) => Promise<void>} onVerified
 * @param {() => void} [onChangeEmail]
 */
export default function CodeStep({ email, isSigningIn, onVerified, onChangeEmail }) {
  const { api } = useServices();
  const { showSuccess } = useFeedback();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [resendTime, setResendTime] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsUntilResend = useSecondsUntil(resendTime);

  const verification = useMutation({
    mutationFn: async (digits) => onVerified(await verifyCode(api, email, digits)),
    onError(error) {
      setErrorMessage(describeAccountError(error));
      if (getErrorCode(error)?.startsWith('code_')) setCode('');
      if (UNUSABLE_CODE_ERRORS.includes(getErrorCode(error))) setResendTime(0);
    },
  });

  const resending = useMutation({
    mutationFn: () => requestCode(api, email),
    onError: (error) => setErrorMessage(describeAccountError(error)),
    onSuccess() {
      setCode('');
      setErrorMessage(null);
      setResendTime(Date.now() + RESEND_DELAY_MS);
      showSuccess('New code sent');
    },
  });

  const isBusy = verification.isPending || isSigningIn;

  function submitCode(digits) {
    if (digits.length < CODE_LENGTH) setErrorMessage('Enter all 6 digits from the email.');
    else if (!isBusy) verification.mutate(digits);
  }

  function handleTextChange(text) {
    // No maxLength, which would cut a pasted "123 456" short.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <Screen
      title="Sign In"
      footer={<Button label="Continue" isLoading={isBusy} onPress={() => submitCode(code)} />}
    >
      <StepIntroduction icon="mail-outline" title="Check your email">
        We sent a code to{'\n'}
        <AppText variant="strong">{addEmailLineBreak(email)}</AppText>
      </StepIntroduction>
      <TextField
        label="6-digit code"
        value={code}
        error={errorMessage}
        hint="It works for 10 minutes. Not there? Look in your junk folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
        onChangeText={handleTextChange}
      />
      {secondsUntilResend > 0 ? (
        <AppText color="textMuted" style={styles.countdown}>
          You can ask for a new code in {secondsUntilResend} s
        </AppText>
      ) : (
        <Button
          label="Send a New Code"
          variant="secondary"
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
      )}
      {onChangeEmail && (
        <Button label="Use a Different Email" variant="text" onPress={onChangeEmail} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.button, paddingTop: spacing.lg, textAlign: 'center' },
  codeInput: { ...typography.tabTitle, minHeight: 60, letterSpacing: 10, textAlign: 'center' },
});
