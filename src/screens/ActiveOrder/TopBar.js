import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveOrder } from '../../stores/liveOrderStore';
import { radii, spacing, useStyles } from '../../theme';
import BackButton from './BackButton';

/**
 * Back, the state of the connection when it is down, and the button that resumes following.
 * @param {{ orderId: string, isFollowing: boolean, onFollow: () => void }} props
 */
export default function TopBar({ orderId, isFollowing, onFollow }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const connectionState = useLiveOrder(orderId, (liveOrder) => liveOrder.connectionState);

  return (
    <>
      <BackButton />
      <OfflineBanner message={t('offline.title')} style={styles.notice} />
      {isOnline && connectionState === 'reconnecting' && (
        <Notice
          tone="warning"
          icon="sync-outline"
          message={t('activeOrder.reconnecting')}
          style={styles.notice}
        />
      )}
      {!isFollowing && (
        <IconButton
          icon="scan-outline"
          label={t('activeOrder.resumeFollowing')}
          onPress={onFollow}
          isFloating
        />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      boxShadow: `0 2px 10px ${colors.shadow}`,
    },
  });
