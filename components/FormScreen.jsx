import { FormProvider, useFormState } from 'react-hook-form';

import Button from './Button';
import FieldError from './fields/FieldError';
import Screen from './Screen';

/**
 * A screen for a `useRecordForm` form, with its Save button. A line above the button says when
 * a field blocks the save, since that field may be scrolled out of view.
 */
export default function FormScreen({ title, form, saveLabel, children }) {
  const { errors } = useFormState({ control: form.control });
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
      <Screen title={title} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}
