import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ModalSheet from '../../components/ModalSheet';
import { LANGUAGES } from '../../i18n';
import { setLanguage } from '../../stores/settingsStore';
import { radii, sizes, spacing, useStyles } from '../../theme';
import SettingsRow from './SettingsRow';

/** The app's language, and the sheet that changes it. */
export default function LanguageRow() {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function selectLanguage(language) {
    playSelectionHaptic();
    setLanguage(language);
    closeSheet();
  }

  return (
    <>
      <SettingsRow
        icon="language-outline"
        title={t('profile.language')}
        value={t(`profile.languageName.${i18n.language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet isVisible={isSheetVisible} onClose={closeSheet} title={t('profile.language')}>
        <View role="radiogroup" style={styles.options}>
          {LANGUAGES.map((language) => {
            const isSelected = language === i18n.language;
            return (
              <ListRow
                key={language}
                role="radio"
                aria-checked={isSelected}
                title={t(`profile.languageName.${language}`)}
                trailing={isSelected && <Icon name="checkmark-circle" color="primary" />}
                onPress={() => selectLanguage(language)}
                style={[styles.option, isSelected && styles.selectedOption]}
              />
            );
          })}
        </View>
      </ModalSheet>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    selectedOption: { backgroundColor: colors.primaryMuted },
  });
