import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FieldError from '../../../components/fields/FieldError';
import FormTextField from '../../../components/fields/FormTextField';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/AppContext';
import { addEmailLineBreak } from '../../../domain/lineBreaks';
import {
  describeAccountError,
  INVALID_EMAIL_MESSAGE,
} from '../../../services/accounts/accountErrors';
import { requestCode } from '../../../services/api/auth';
import StepIntroduction from './StepIntroduction';

const SCHEMA = object({
  email: string().trim().required(INVALID_EMAIL_MESSAGE).email(INVALID_EMAIL_MESSAGE),
});

/**
 * Asks for an email address and sends a code to it.
 * @param {boolean} isReauthentication Fixes the address: changing account takes a sign-out.
 */
export default function EmailStep({ initialEmail, isReauthentication, onCodeSent }) {
  const { api } = useServices();
  const form = useForm({ defaultValues: { email: initialEmail }, resolver: yupResolver(SCHEMA) });
  const { errors, isSubmitting } = form.formState;

  const sendCode = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(api, email);
      onCodeSent(email);
    } catch (error) {
      form.setError('email', { message: describeAccountError(error) });
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        title="Sign In"
        footer={<Button label="Email Me a Code" isLoading={isSubmitting} onPress={sendCode} />}
      >
        {isReauthentication ? (
          <>
            <StepIntroduction icon="key-outline" title="Welcome back">
              Your log is safe on this phone. To keep backing it up, we’ll send a code to{'\n'}
              <AppText variant="strong">{addEmailLineBreak(initialEmail)}</AppText>
            </StepIntroduction>
            <FieldError message={errors.email?.message} />
            <AppText variant="secondary" color="textMuted" style={styles.centered}>
              To use another email, sign out first in More, under Account.
            </AppText>
          </>
        ) : (
          <>
            <StepIntroduction icon="cloud-upload-outline" title="Never lose a catch">
              Back up your log and photos, and find them on any phone you sign in to.
            </StepIntroduction>
            <FormTextField
              name="email"
              label="Email"
              placeholder="name@example.com"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              enterKeyHint="send"
              onSubmitEditing={isSubmitting ? undefined : sendCode}
            />
            <AppText variant="secondary" color="textMuted">
              No password needed. If you’re new, this creates your account. Everything you’ve logged
              on this phone comes with you.
            </AppText>
          </>
        )}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
