import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VehicleImage from '../../components/artwork/VehicleImage';
import Button from '../../components/Button';
import LiveText from '../../components/LiveText';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { calculateBodyCubicMeters, recommendVehicle } from '../../domain/vehicleRecommendation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { spacing } from '../../theme';

/**
 * The recommended class, how full it is, and why the smaller one fails or nothing fits.
 * @param {{
 *   cargoLines: import('../../domain/cargoCatalog').CargoLine[],
 *   tariffs: import('../../api/schema').Tariff[],
 *   onAccept: (recommendation: import('../../domain/vehicleRecommendation').Recommendation) => void,
 * }} props
 */
export default function RecommendationPanel({ cargoLines, tariffs, onAccept }) {
  const { t } = useTranslation();
  const { supportPhone } = useCurrentCity();
  const callPhone = usePhoneCall();

  if (tariffs.length === 0)
    return <Notice tone="danger" message={t('errors.tariff_unavailable')} />;
  if (cargoLines.length === 0) return <Notice icon="cube-outline" message={t('cargo.prompt')} />;

  const recommendation = recommendVehicle(cargoLines, tariffs);
  const { tariff, violation, moverCount } = recommendation;

  if (!tariff) {
    return (
      <>
        <View>
          <LiveText variant="heading">{t('cargo.nothingFitsTitle')}</LiveText>
          <Text variant="caption" color="textSecondary">
            {t('cargo.nothingFitsMessage')}
          </Text>
        </View>
        <LoadGauge recommendation={recommendation} tariff={violation.tariff} color="danger" />
        <ViolationNotice violation={violation} tone="danger" />
        <Button
          variant="outlined"
          icon="headset-outline"
          title={t('common.callSupport')}
          onPress={() => callPhone(supportPhone)}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {t('cargo.recommended')}
          </Text>
          <LiveText variant="heading">{t(`vehicleClass.${tariff.vehicleClass}`)}</LiveText>
          <Text variant="callout" color="textSecondary">
            {t('cargo.withMovers', { movers: t('movers', { count: moverCount }) })}
          </Text>
        </View>
        <VehicleImage vehicleClass={tariff.vehicleClass} width={132} />
      </View>
      <LoadGauge recommendation={recommendation} tariff={tariff} />
      {violation && <ViolationNotice violation={violation} tone="warning" />}
      <Button title={t('cargo.choose')} onPress={() => onAccept(recommendation)} />
    </>
  );
}

function LoadGauge({ recommendation, tariff, color }) {
  const { t } = useTranslation();
  const { volumeCubicMeters, weightKg } = recommendation;
  const bodyCubicMeters = calculateBodyCubicMeters(tariff);
  const fraction = Math.max(volumeCubicMeters / bodyCubicMeters, weightKg / tariff.capacityKg);

  return (
    <View style={styles.gauge}>
      <ProgressBar fraction={fraction} height={8} color={color} />
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {t('cargo.volume', { used: volumeCubicMeters, total: bodyCubicMeters })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('cargo.weight', { used: weightKg, total: tariff.capacityKg })}
        </Text>
      </View>
    </View>
  );
}

function ViolationNotice({ violation, tone }) {
  const { t } = useTranslation();
  const message = t(`cargo.violations.${violation.limit}`, {
    vehicleClass: t(`vehicleClass.${violation.tariff.vehicleClass}`),
    item: violation.itemId && t(`cargo.items.${violation.itemId}`).toLowerCase(),
  });
  return <Notice tone={tone} message={message} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  gauge: { gap: spacing.xs },
});
