import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useSignOut } from '../../hooks/useSignOut';

/** Signs out after a confirmation. */
export default function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);

  return (
    <>
      <ListRow
        leading={<Icon name="log-out-outline" />}
        title={t('profile.signOut.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        onClose={closeDialog}
        icon="log-out-outline"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
      >
        <Button
          title={t('profile.signOut.action')}
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <Button variant="plain" title={t('common.cancel')} onPress={closeDialog} />
      </Dialog>
    </>
  );
}
