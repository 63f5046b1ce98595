import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatHours, formatRub } from '../i18n/format';
import { spacing } from '../theme';
import Divider from './Divider';
import Text from './Text';

/** @import { Cost, Tariff } from '../api/schema' */

/**
 * The lines of an estimate or a bill, each with the rate behind it, and their total.
 * @param {{ cost: Cost, tariff: Tariff, moverCount: number, discountPercent: number }} props
 */
export default function CostLines({ cost, tariff, moverCount, discountPercent }) {
  const { t } = useTranslation();
  const hours = formatHours(cost.billableHours);
  const distance = t('units.km', { value: cost.suburbKm });

  return (
    <View style={styles.lines}>
      <CostLine
        label={t('cost.vehicle', { vehicleClass: t(`vehicleClass.${tariff.vehicleClass}`) })}
        formula={`${hours} × ${formatRub(tariff.hourlyRateRub)}`}
        amount={formatRub(cost.vehicleRub)}
      />
      <CostLine
        label={t('cost.movers')}
        formula={moverCount > 0 && `${moverCount} × ${hours} × ${formatRub(tariff.moverHourlyRub)}`}
        amount={formatRub(cost.moversRub)}
      />
      <CostLine
        label={t('cost.suburb', { distance })}
        formula={cost.suburbKm > 0 && `${distance} × ${formatRub(tariff.suburbPerKmRub)}`}
        amount={formatRub(cost.suburbRub)}
      />
      {cost.discountRub > 0 ? (
        <CostLine
          label={t('cost.referralDiscount', { percent: discountPercent })}
          amount={`−${formatRub(cost.discountRub)}`}
          color="primary"
        />
      ) : (
        <CostLine label={t('cost.discount')} amount={formatRub(0)} />
      )}
      <Divider />
      <CostLine label={t('cost.total')} amount={formatRub(cost.totalRub)} weight="extrabold" />
    </View>
  );
}

function CostLine({ label, formula, amount, color, weight }) {
  return (
    <View accessible style={styles.line}>
      <View style={styles.description}>
        <Text color={color} weight={weight}>
          {label}
        </Text>
        {formula && (
          <Text variant="caption" color="textSecondary">
            {formula}
          </Text>
        )}
      </View>
      <Text color={color} weight={weight ?? 'semibold'}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10 },
  line: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
});
