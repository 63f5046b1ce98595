import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ModalSheet from '../../components/ModalSheet';
import { moveStopUp, removeStop } from '../../stores/draftStore';

/**
 * The details, reordering and removal of one drop-off.
 * @param {{
 *   dropoffs: import('../../stores/draftStore').Stop[],
 *   stopIndex: number,
 *   onClose: () => void,
 * }} props
 */
export default function DropoffMenu({ dropoffs, stopIndex, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const actions = [
    {
      icon: 'business-outline',
      title: t('home.stopDetails'),
      onPress: () => navigation.navigate('AddressDetails', { stopIndex }),
    },
    {
      icon: 'arrow-up',
      title: stopIndex === 1 ? t('home.swapWithPickup') : t('home.moveUp'),
      onPress: () => moveStopUp(stopIndex),
    },
    stopIndex < dropoffs.length && {
      icon: 'arrow-down',
      title: t('home.moveDown'),
      onPress: () => moveStopUp(stopIndex + 1),
    },
    {
      icon: 'trash-outline',
      title: t('home.removeStop'),
      color: 'danger',
      onPress: () => removeStop(stopIndex),
    },
  ].filter(Boolean);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <ModalSheet isVisible title={dropoffs[stopIndex - 1].text} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.icon}
            title={action.title}
            titleColor={action.color}
            leading={<Icon name={action.icon} color={action.color} />}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
