import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import DiscardChangesDialog from './DiscardChangesDialog';
import FormScreen from './FormScreen';
import { playErrorHaptic, playSuccessHaptic } from './haptics';
import OfflineBanner from './OfflineBanner';
import { showErrorToast } from './ToastHost';

/**
 * A screen that saves one short form on the server and then closes. A failed save keeps the
 * values, and leaving with `hasChanges` asks first.
 * @param {{
 *   title: string,
 *   submitTitle: string,
 *   handleSubmit: import('react-hook-form').UseFormHandleSubmit<object>,
 *   hasChanges: boolean,
 *   onSave: (values: object) => Promise<void>,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function EditFormScreen({
  title,
  submitTitle,
  handleSubmit,
  hasChanges,
  onSave,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: onSave,
    onSuccess: playSuccessHaptic,
    onError: showErrorToast,
  });
  const submitForm = handleSubmit((values) => mutate(values), playErrorHaptic);

  // In an effect, so that the dialog has stopped blocking the navigation.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <FormScreen
      title={title}
      onBack={navigation.goBack}
      footer={<Button title={submitTitle} isLoading={isPending} onPress={submitForm} />}
    >
      <OfflineBanner message={t('offline.title')} />
      {children}
      <DiscardChangesDialog hasChanges={hasChanges && !isSuccess} />
    </FormScreen>
  );
}
