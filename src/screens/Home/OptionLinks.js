import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { getCargoLines } from '../../domain/cargoCatalog';
import { formatRub } from '../../i18n/format';
import { sizes, spacing } from '../../theme';
import BreakdownSheet from './BreakdownSheet';

/**
 * The links to the cargo list, the comment and the cost breakdown.
 * @param {{ draft: import('../../stores/draftStore').Draft, quote: import('./useQuote').Quote }} props
 */
export default function OptionLinks({ draft, quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = getCargoLines(draft.cargoCounts).reduce((total, line) => total + line.count, 0);
  const tariff = quote.tariffs.find(({ vehicleClass }) => vehicleClass === draft.vehicleClass);

  return (
    <View style={styles.links}>
      <FieldLink
        icon="cube"
        label={itemCount > 0 ? t('home.cargoCount', { count: itemCount }) : t('home.cargo')}
        isFilled={itemCount > 0}
        onPress={() => navigation.navigate('Cargo')}
      />
      <FieldLink
        icon="chatbubble"
        label={t('home.comment')}
        isFilled={draft.comment.trim() !== ''}
        onPress={() => navigation.navigate('Comment')}
      />
      {quote.estimate && tariff && <BreakdownLink quote={quote} tariff={tariff} />}
    </View>
  );
}

function FieldLink({ icon, label, isFilled, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon
        name={isFilled ? icon : `${icon}-outline`}
        size={18}
        color={isFilled ? 'primary' : 'textSecondary'}
      />
      <Text variant="caption" weight="medium" color={isFilled ? 'text' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

function BreakdownLink({ quote, tariff }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { discountRub } = quote.estimate.cost;

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[styles.link, styles.trailingLink]}>
        <Text variant="caption" weight="semibold" color="primary">
          {discountRub > 0
            ? t('home.discount', { amount: formatRub(discountRub) })
            : t('home.breakdown')}
        </Text>
        <Icon name="chevron-forward" size={14} color="primary" />
      </Touchable>
      <BreakdownSheet
        isVisible={isOpen}
        quote={quote}
        tariff={tariff}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets provide the vertical spacing, so the sheet's gap is cancelled.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  trailingLink: { marginLeft: 'auto' },
});
