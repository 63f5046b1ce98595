import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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

  // iOS can freeze if a modal opens while a native back action is being cancelled
  // (software-mansion/react-native-screens#2125), so with changes only the Back button leaves.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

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
