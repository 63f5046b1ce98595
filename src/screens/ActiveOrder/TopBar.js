import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { isCrewApproaching } from '../../domain/orderProgress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatOrderAmount } from '../../i18n/formatOrder';
import { useLiveOrder } from '../../stores/liveOrderStore';
import { radii, sizes, spacing, useStyles } from '../../theme';
import BackButton from './BackButton';

/**
 * Back, the state of the connection when it is down and, while the crew approaches, the details.
 * @param {{ order: import('../../api/schema').Order, onOpenDetails: () => void }} props
 */
export default function TopBar({ order, onOpenDetails }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const isReconnecting = useLiveOrder(
    order.id,
    ({ connectionState }) => connectionState === 'reconnecting',
  );
  const isDisconnected = !isOnline || isReconnecting;

  return (
    <>
      <BackButton />
      {isDisconnected && (
        <Notice
          tone="warning"
          icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
          message={isOnline ? t('activeOrder.reconnecting') : t('offline.title')}
          style={[styles.pill, styles.notice]}
        />
      )}
      {isCrewApproaching(order) && (
        <DetailsButton order={order} isCompact={isDisconnected} onPress={onOpenDetails} />
      )}
    </>
  );
}

function DetailsButton({ order, isCompact, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('activeOrder.actions.details');

  if (isCompact)
    return <IconButton icon="list-outline" label={label} onPress={onPress} isFloating />;
  return (
    <Touchable onPress={onPress} style={[styles.pill, styles.detailsButton]}>
      <Text variant="callout" color="textSecondary">
        {label}
      </Text>
      <Text weight="semibold">{formatOrderAmount(order)}</Text>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: { borderRadius: radii.pill, boxShadow: `0 2px 10px ${colors.shadow}` },
    notice: { flex: 1, paddingVertical: spacing.xs },
    detailsButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      backgroundColor: colors.surface,
    },
  });
