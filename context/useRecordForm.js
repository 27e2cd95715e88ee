import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from './AppContext';
import { useFeedback } from './FeedbackContext';

const DISCARD_DIALOG = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep Editing',
  isDestructive: true,
};

/**
 * A react-hook-form form for a screen that saves a record. It keeps a draft that reopens after the
 * app is killed, asks before discarding edits, saves once however often Save is tapped, and keeps
 * the values when saving fails. Values must survive JSON; a `photos` value is cleaned up on discard.
 *
 * @param {object} options
 * @param {() => object} options.createValues Returns the initial values; called once.
 * @param {import('yup').ObjectSchema} options.schema
 * @param {(values: object, initialValues: object) => Promise<unknown>} options.onSave Returns the
 *   saved record, or a falsy value to stay on the form.
 * @param {(record: any, initialValues: object) => void} [options.onSaved] Navigates away; goes back by default.
 * @param {string} options.savedMessage
 * @returns The form, with `initialValues`, `submit()`, `isSaving`, `saveDraft()`, and `editValue(name, value)` for a
 *   user's edit made outside a Controller. `setValue` is for autofill and counts as no edit.
 *   After `closeDraft()` the screen can be left with no question, as when its record is deleted.
 */
export function useRecordForm({ createValues, schema, onSave, onSaved, savedMessage }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { drafts, photos } = useServices();
  const { confirm, showError, showSuccess } = useFeedback();
  const [{ draft, ...params }] = useState(route.params ?? {});
  const [draftParams] = useState(params);
  const [initialValues] = useState(() => draft?.initialValues ?? createValues());
  const form = useForm({
    defaultValues: draft?.values ?? initialValues,
    resolver: yupResolver(schema),
    // FormScreen scrolls to the first error, which may not be in a text field.
    shouldFocusError: false,
  });
  const { getValues, setValue, subscribe } = form;
  const [isEdited, setIsEdited] = useState(Boolean(draft));
  const [isSaving, setIsSaving] = useState(false);
  const state = useRef({ hasDraft: Boolean(draft), isSubmitting: false, isClosed: false });

  const saveDraft = useCallback(async () => {
    if (state.current.isClosed) return;
    state.current.hasDraft = true;
    // The values are still on screen, and Save reports a storage fault.
    await drafts
      .save(route.name, draftParams, { values: getValues(), initialValues })
      .catch(() => {});
  }, [drafts, route.name, draftParams, getValues, initialValues]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') setIsEdited(true);
          if (type === 'change' || state.current.hasDraft) saveDraft();
        },
      }),
    [subscribe, saveDraft],
  );

  async function closeDraft() {
    state.current.isClosed = true;
    await drafts.remove(route.name).catch(() => {});
  }

  usePreventRemove(isEdited, async ({ data }) => {
    if (!state.current.isClosed) {
      if (!(await confirm(DISCARD_DIALOG))) return;
      await closeDraft();
      await photos.discardUnsaved(getValues('photos') ?? []);
    }
    navigation.dispatch(data.action);
  });

  // A draft can exist with no edit: one is saved before the camera opens.
  useEffect(() => {
    if (isEdited) return undefined;
    return navigation.addListener('beforeRemove', closeDraft);
  });

  async function saveValues(values) {
    const record = await onSave(values, initialValues);
    if (!record) return;
    await closeDraft();
    showSuccess(savedMessage);
    if (onSaved) onSaved(record, initialValues);
    else navigation.goBack();
  }

  async function submit() {
    if (state.current.isSubmitting || state.current.isClosed) return;
    state.current.isSubmitting = true;
    setIsSaving(true);
    Keyboard.dismiss();
    try {
      await form.handleSubmit(saveValues)();
    } catch (error) {
      showError('Not saved yet', error);
    } finally {
      state.current.isSubmitting = false;
      setIsSaving(false);
    }
  }

  function editValue(name, value) {
    state.current.hasDraft = true;
    setIsEdited(true);
    setValue(name, value, { shouldValidate: form.formState.isSubmitted });
  }

  return { ...form, initialValues, submit, isSaving, saveDraft, closeDraft, editValue };
}
