import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import FieldError from '../../components/FieldError';
import { playSelectionHaptic } from '../../components/haptics';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { sizes } from '../../theme';
import ConsentSheet from './ConsentSheet';

/**
 * The consent checkbox, beside the link to its text.
 * @param {{ control: import('react-hook-form').Control, name: string }} props
 */
export default function ConsentField({ control, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isTextVisible, setIsTextVisible] = useState(false);
  const uncheckedColor = fieldState.error ? 'danger' : 'textSecondary';

  function setConsent(hasConsent) {
    playSelectionHaptic();
    field.onChange(hasConsent);
    setIsTextVisible(false);
  }

  function showText() {
    Keyboard.dismiss();
    setIsTextVisible(true);
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={t('signIn.consent.label')}
          aria-checked={field.value}
          onPress={() => setConsent(!field.value)}
          style={styles.checkbox}
        >
          <Icon
            name={field.value ? 'checkbox' : 'square-outline'}
            size={26}
            color={field.value ? 'primary' : uncheckedColor}
          />
        </Touchable>
        <Touchable onPress={showText} style={styles.link}>
          <Text variant="caption" color="textSecondary">
            {t('signIn.consent.prefix')}{' '}
            <Text variant="caption" weight="semibold" color="primary">
              {t('signIn.consent.link')}
            </Text>
          </Text>
        </Touchable>
      </View>
      <FieldError message={fieldState.error?.message} style={styles.error} />
      <ConsentSheet
        isVisible={isTextVisible}
        onAccept={() => setConsent(true)}
        onClose={() => setIsTextVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the drawn box, rather than its touch target, with the gutter.
  row: { flexDirection: 'row', minHeight: sizes.touchTarget, marginLeft: -10 },
  checkbox: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  link: { flexShrink: 1, justifyContent: 'center' },
  error: { marginBottom: 6 },
});
