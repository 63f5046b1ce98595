import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { findEstimate } from '../../api/estimates';
import VehicleImage from '../../components/artwork/VehicleImage';
import { playSelectionHaptic } from '../../components/haptics';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatRub } from '../../i18n/format';
import { updateDraft } from '../../stores/draftStore';
import { radii, spacing, useStyles } from '../../theme';

const COMPACT_WINDOW_HEIGHT = 700;
// Three cards share one row, so their text scales less than the rest.
const MAX_CARD_FONT_SCALE = 1.15;

/**
 * One card for each class, priced for the draft's mover count.
 * @param {{ draft: import('../../stores/draftStore').Draft, quote: import('./useQuote').Quote }} props
 */
export default function VehicleClassCards({ draft, quote }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={t('home.vehicleClass')} style={styles.cards}>
      {quote.tariffs.map((tariff) => (
        <VehicleClassCard
          key={tariff.vehicleClass}
          tariff={tariff}
          estimate={findEstimate(quote.estimateList, {
            vehicleClass: tariff.vehicleClass,
            moverCount: draft.moverCount,
          })}
          isCalculating={quote.isCalculating}
          isSelected={tariff.vehicleClass === draft.vehicleClass}
        />
      ))}
    </View>
  );
}

function VehicleClassCard({ tariff, estimate, isCalculating, isSelected }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { vehicleClass, capacityKg } = tariff;
  const capacity =
    capacityKg < 1000
      ? t('units.kg', { value: capacityKg })
      : t('units.tonnes', { value: capacityKg / 1000 });
  const price = estimate ? formatRub(estimate.cost.totalRub) : '—';

  function selectClass() {
    playSelectionHaptic();
    updateDraft({ vehicleClass });
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectClass}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <VehicleImage vehicleClass={vehicleClass} width={isCompact ? 52 : 86} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {t(`vehicleClass.${vehicleClass}`)}
      </Text>
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {t('units.upTo', { value: capacity })}
      </Text>
      {isCalculating ? (
        <View style={styles.priceSkeleton}>
          <Skeleton width={64} height={16} />
        </View>
      ) : (
        <Animated.View key={price} entering={FadeIn}>
          <Text
            weight="extrabold"
            numberOfLines={1}

            maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
          >
            {price}
          </Text>
        </Animated.View>
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cards: { flexDirection: 'row', gap: spacing.sm },
    card: {
      flex: 1,
      paddingHorizontal: 10,
      paddingVertical: 7,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    selectedCard: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryMuted,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    priceSkeleton: { paddingVertical: 3 },
  });
