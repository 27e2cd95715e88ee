import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import Button from './Button';
import FieldError from './fields/FieldError';
import { ErrorViewsContext, useScrollToError } from './fields/useScrollToError';
import Screen from './Screen';

/**
 * A screen for a `useRecordForm` form, with its Save button. When fields block the save, it scrolls
 * to the first of them, and a line above the button counts them.
 */
export default function FormScreen({ title, form, saveLabel, children }) {
  const { errors, submitCount } = useFormState({ control: form.control });
  const { scrollRef, contentRef, errorViews } = useScrollToError(submitCount);
  const errorCount = Object.keys(errors).length;
  const fieldText =
    errorCount === 1 ? 'the highlighted field' : `the ${errorCount} highlighted fields`;
  const footer = (
    <>
      <FieldError message={errorCount > 0 ? `Check ${fieldText}.` : null} />
      <Button label={saveLabel} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} scrollRef={scrollRef}>
        <View ref={contentRef} style={styles.fields}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
