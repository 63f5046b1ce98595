import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { updateCustomer } from '../../api/customers';
import Avatar from '../../components/Avatar';
import EditFormScreen from '../../components/EditFormScreen';
import NameField from '../../components/NameField';
import { useNameSchema } from '../../hooks/useNameSchema';
import { setCustomer, useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme';

/** Changes the name in the customer's profile. */
export default function EditNameScreen() {
  const { t } = useTranslation();
  const { name } = useSessionStore((session) => session.customer);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: useNameSchema() })),
    defaultValues: { name },
  });
  const typedName = useWatch({ control, name: 'name' }).trim();

  return (
    <EditFormScreen
      title={t('profile.editName')}
      submitTitle={t('common.save')}
      handleSubmit={handleSubmit}
      hasChanges={formState.isDirty}
      onSave={async (changes) => setCustomer(await updateCustomer(changes))}
    >
      <View style={styles.avatar}>
        <Avatar name={typedName || name} size={72} />
      </View>
      <NameField control={control} hint={t('profile.nameHint')} autoFocus />
    </EditFormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingTop: spacing.lg },
});
