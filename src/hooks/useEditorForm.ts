import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from './useDialog';
import { useInputForm, type InputFormOptions } from './useInputForm';

/** A form whose screen asks before leaving unsaved changes behind. */
export function useEditorForm<Values extends FieldValues>(
  options: InputFormOptions<Values>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  // `onSubmit` leaves the screen before a state change could render.
  const isSubmitting = useRef(false);

  const form = useInputForm({
    ...options,
    async onSubmit(values) {
      isSubmitting.current = true;
      try {
        await options.onSubmit(values);
      } finally {
        isSubmitting.current = false;
      }
    },
  });

  usePreventRemove(form.isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSubmitting.current) {
      leaveScreen();
      return;
    }
    showDialog({
      type: 'confirm',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return form;
}
