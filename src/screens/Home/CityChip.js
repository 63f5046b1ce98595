import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CityPicker from '../../components/CityPicker';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useChangeCity } from '../../hooks/useChangeCity';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { formatCityName } from '../../i18n/format';
import { radii, sizes, spacing, useStyles } from '../../theme';

/** The current city over the map; it opens the city picker. */
export default function CityChip() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const city = useCurrentCity();
  const changeCity = useChangeCity();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('home.changeCity', { city: formatCityName(city) })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.chip}
      >
        <Icon name="location" size={18} color="pickup" />
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {formatCityName(city)}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <CityPicker
        isVisible={isPickerOpen}
        selectedCityId={city.id}
        onSelect={changeCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 10px ${colors.shadow}`,
    },
    name: { flexShrink: 1 },
  });
