import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import VehicleImage from '../../components/artwork/VehicleImage';
import Card from '../../components/Card';
import StatusBadge from '../../components/StatusBadge';
import Text from '../../components/Text';
import { formatRub } from '../../i18n/format';
import { spacing, typography } from '../../theme';

const MAX_IMAGE_WIDTH = 132;

/** @param {{ tariff: import('../../api/schema').Tariff }} props */
export default function TariffCard({ tariff }) {
  const { t } = useTranslation();
  const imageWidth = Math.min(useWindowDimensions().width / 3, MAX_IMAGE_WIDTH);
  const capacityText = t('units.upTo', { value: t('units.kg', { value: tariff.capacityKg }) });
  const bodySizeText = t('units.dimensions', {
    length: tariff.bodyLengthCm,
    width: tariff.bodyWidthCm,
    height: tariff.bodyHeightCm,
  });

  return (
    <Card accessible style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text weight="medium">{t(`vehicleClass.${tariff.vehicleClass}`)}</Text>
          <View style={styles.price}>
            <Text variant="heading">
              {formatRub(tariff.hourlyRateRub)}
              <Text variant="caption" color="textSecondary" style={styles.unit}>
                {t('tariffs.perHour')},
              </Text>
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('tariffs.minHours', { count: tariff.minHours })}
            </Text>
          </View>
        </View>
        <VehicleImage vehicleClass={tariff.vehicleClass} width={imageWidth} />
      </View>
      <View style={styles.badges}>
        <StatusBadge icon="barbell-outline" label={capacityText} />
        <StatusBadge icon="cube-outline" label={bodySizeText} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  unit: { lineHeight: typography.heading.lineHeight },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
