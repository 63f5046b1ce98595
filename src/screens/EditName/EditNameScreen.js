import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { updateCustomer } from '../../api/customers';
import EditFormScreen from '../../components/EditFormScreen';
import NameField from '../../components/NameField';
import { useNameSchema } from '../../hooks/useNameSchema';
import { setCustomer, useSessionStore } from '../../stores/sessionStore';

/** Changes the name in the customer's profile. */
export default function EditNameScreen() {
  const { t } = useTranslation();
  const { name } = useSessionStore((session) => session.customer);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: useNameSchema() })),
    defaultValues: { name },
  });

  return (
    <EditFormScreen
      title={t('profile.editName')}
      submitTitle={t('common.save')}
      handleSubmit={handleSubmit}
      hasChanges={formState.isDirty}
      onSave={async (changes) => setCustomer(await updateCustomer(changes))}
    >
      <NameField control={control} hint={t('profile.nameHint')} autoFocus />
    </EditFormScreen>
  );
}
