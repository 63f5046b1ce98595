import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import StatusBadge from '../../components/StatusBadge';
import Text from '../../components/Text';
import { getCreditDisplayState } from '../../domain/referralCredits';
import { formatRub } from '../../i18n/format';
import { radii, spacing, useStyles } from '../../theme';

const APPEARANCE_BY_STATE = {
  available: { icon: 'ticket-outline', tone: 'success' },
  held: { icon: 'cube-outline', tone: 'info' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  used: { icon: 'checkmark', tone: 'neutral' },
};

/**
 * One row of a virtualized list whose rows together look like a card.
 * @param {{
 *   credit: import('../../api/schema').ReferralCredit,
 *   isFirst: boolean,
 *   isLast: boolean,
 * }} props
 */
export default function CreditRow({ credit, isFirst, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const state = getCreditDisplayState(credit);
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const title =
    state === 'used'
      ? t('invite.amountDiscount', { amount: formatRub(credit.order.discountRub) })
      : t('invite.percentDiscount', { percent: credit.percent });
  const subtitle = credit.order
    ? t('common.orderNumber', { number: credit.order.orderNumber })
    : t(`invite.credit.${state}.hint`);

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View accessible style={styles.row}>
        <IconCircle name={icon} tone={tone} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text weight="medium">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <StatusBadge label={t(`invite.credit.${state}.label`)} tone={tone} />
        </View>
      </View>
      {!isLast && <Divider />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    // On a narrow screen the badge wraps under the texts.
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    texts: { flexGrow: 1, flexBasis: 136 },
  });
