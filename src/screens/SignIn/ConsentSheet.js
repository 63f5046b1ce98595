import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import ModalSheet from '../../components/ModalSheet';
import Text from '../../components/Text';

const ICON_BY_SECTION = {
  data: 'document-text-outline',
  purpose: 'cube-outline',
  recipients: 'people-outline',
  withdrawal: 'shield-checkmark-outline',
};

/**
 * The text of the consent to personal-data processing.
 * @param {{ isVisible: boolean, onAccept: () => void, onClose: () => void }} props
 */
export default function ConsentSheet({ isVisible, onAccept, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible={isVisible} onClose={onClose} title={t('signIn.consent.title')}>
      <Text variant="callout">{t('signIn.consent.introduction')}</Text>
      {Object.entries(ICON_BY_SECTION).map(([section, icon]) => (
        <ListRow
          key={section}
          leading={<IconCircle name={icon} tone="success" />}
          title={t(`signIn.consent.${section}.title`)}
          subtitle={t(`signIn.consent.${section}.text`)}
          style={styles.section}
        />
      ))}
      <Button title={t('signIn.consent.accept')} onPress={onAccept} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'flex-start', paddingVertical: 2 },
});
