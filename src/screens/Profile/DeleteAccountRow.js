import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCustomer } from '../../api/customers';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { playErrorHaptic } from '../../components/haptics';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { formatError } from '../../i18n/format';
import { endSession } from '../../stores/sessionStore';

/** Deletes the account after a confirmation, or explains why the server refused. */
export default function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  const deletion = useMutation({
    mutationFn: deleteCustomer,
    onSuccess: async () => {
      await endSession();
      showToast({ message: t('profile.deletion.done') });
    },
    onError: playErrorHaptic,
  });
  const isRefused = deletion.error?.code === 'active_orders_exist';

  function openDialog() {
    deletion.reset();
    setIsDialogVisible(true);
  }

  function openOrders() {
    closeDialog();
    navigation.navigate('Orders');
  }

  return (
    <>
      <ListRow
        leading={<Icon name="trash-outline" color="danger" />}
        title={t('profile.deletion.action')}
        titleColor="danger"
        onPress={openDialog}
      />
      {isRefused ? (
        <Dialog
          isVisible={isDialogVisible}
          onClose={closeDialog}
          icon="cube-outline"
          tone="warning"
          title={t('profile.deletion.refusedTitle')}
          message={formatError(deletion.error)}
        >
          <Button title={t('profile.deletion.openOrders')} onPress={openOrders} />
          <Button variant="plain" title={t('common.close')} onPress={closeDialog} />
        </Dialog>
      ) : (
        <Dialog
          isVisible={isDialogVisible}
          onClose={closeDialog}
          icon="trash-outline"
          tone="danger"
          title={t('profile.deletion.title')}
          message={t('profile.deletion.message')}
        >
          {deletion.isError && <Notice tone="danger" message={formatError(deletion.error)} />}
          <Button
            variant="destructive"
            title={t('profile.deletion.confirm')}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button variant="plain" title={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
