import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import CityPicker from '../../components/CityPicker';
import FieldError from '../../components/FieldError';
import { createFieldStyles } from '../../components/fieldStyles';
import Icon from '../../components/Icon';
import LiveText from '../../components/LiveText';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useCity } from '../../hooks/useReferenceData';
import { formatCityName } from '../../i18n/format';
import { useStyles } from '../../theme';
import { useCityDetection } from './useCityDetection';

/**
 * Opens the city picker. The phone's location fills the field unless the customer chose first.
 * @param {{ control: import('react-hook-form').Control, name: string }} props
 */
export default function CityField({ control, name }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const { value: cityId, onChange: setCityId } = field;
  const city = useCity(cityId);
  const detection = useCityDetection();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const cityText = city ? formatCityName(city) : t('profileSetup.cityPlaceholder');
  const isHintVisible = !fieldState.error && (!city || cityId === detection.cityId);

  useEffect(() => {
    if (!cityId && detection.cityId) setCityId(detection.cityId);
  }, [cityId, detection.cityId, setCityId]);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden>
        {t('profile.city')}
      </Text>
      <Touchable
        aria-label={`${t('profile.city')}: ${cityText}`}
        onPress={openPicker}
        style={[styles.frame, fieldState.error && styles.invalid]}
      >
        <Text
          variant="headline"
          weight="medium"
          color={city ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {cityText}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {isHintVisible && (
        <LiveText variant="caption" color="textSecondary">
          {t(`profileSetup.cityDetection.${detection.status}`)}
        </LiveText>
      )}
      <CityPicker
        isVisible={isPickerVisible}
        selectedCityId={cityId}
        onSelect={setCityId}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ...createFieldStyles(colors),
    value: { flex: 1 },
  });
