import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from './Button';
import Dialog from './Dialog';

/**
 * Asks before the customer leaves a screen while `hasChanges` is true.
 * @param {{ hasChanges: boolean }} props
 */
export default function DiscardChangesDialog({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeDialog = () => setBlockedAction(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveScreen() {
    closeDialog();
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      onClose={closeDialog}
      icon="create-outline"
      tone="warning"
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
    >
      <Button title={t('discardChanges.stay')} onPress={closeDialog} />
      <Button variant="plain" title={t('discardChanges.leave')} onPress={leaveScreen} />
    </Dialog>
  );
}
