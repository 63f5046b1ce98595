import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { parseVehiclePlate } from '../../domain/vehiclePlate';
import { spacing } from '../../theme';
import { lightColors } from '../../theme/colors';

/**
 * The plate as it looks on the van: dark on white in both themes, at a fixed size.
 * @param {{ plate: string }} props
 */
export default function VehiclePlate({ plate }) {
  const { t } = useTranslation();
  const parts = parseVehiclePlate(plate);

  return (
    <View
      accessible
      role="img"
      aria-label={t('activeOrder.crew.plate', { plate })}
      style={styles.plate}
    >
      {parts ? (
        <>
          <View style={styles.series}>
            <PlateText style={styles.letters}>{parts.prefix}</PlateText>
            <PlateText style={styles.digits}>{parts.number}</PlateText>
            <PlateText style={styles.letters}>{parts.suffix}</PlateText>
          </View>
          <View style={styles.region}>
            <PlateText style={styles.regionCode}>{parts.region}</PlateText>
            <PlateText style={styles.countryCode}>RUS</PlateText>
          </View>
        </>
      ) : (
        <View style={styles.series}>
          <PlateText style={styles.letters}>{plate}</PlateText>
        </View>
      )}
    </View>
  );
}

function PlateText({ style, children }) {
  return (
    <Text weight="semibold" allowFontScaling={false} style={[styles.text, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 2,
    borderColor: lightColors.text,
    borderRadius: 7,
    backgroundColor: lightColors.surface,
  },
  series: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'baseline',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
  region: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 2,
    borderLeftColor: lightColors.text,
  },
  text: { color: lightColors.text },
  letters: { fontSize: 18, lineHeight: 28 },
  digits: { fontSize: 23, lineHeight: 30 },
  regionCode: { fontSize: 14, lineHeight: 16 },
  countryCode: { fontSize: 8, lineHeight: 10 },
});
