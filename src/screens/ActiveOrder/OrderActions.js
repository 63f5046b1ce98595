import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTrackingLink } from '../../api/orders';
import { showErrorToast } from '../../components/ToastHost';
import { isCrewApproaching } from '../../domain/orderProgress';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useCity } from '../../hooks/useReferenceData';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import ActionButton from './ActionButton';

/**
 * The row of round buttons. It has room for four, so while the crew approaches, the details open
 * from the top bar instead.
 * @param {{
 *   order: import('../../api/schema').Order,
 *   onOpenDetails: () => void,
 *   onCancel: () => void,
 * }} props
 */
export default function OrderActions({ order, onOpenDetails, onCancel }) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { supportPhone } = useCity(order.cityId);
  const callPhone = usePhoneCall();
  const driverPhone = order.crew[0]?.phoneE164;

  const sharing = useMutation({
    mutationFn: async () => {
      const url = await createTrackingLink(order.id);
      await shareService.shareText(
        t('activeOrder.shareMessage', { number: order.orderNumber, url }),
      );
    },
    onError: showErrorToast,
  });

  return (
    <View style={styles.actions}>
      {driverPhone && (
        <ActionButton
          icon="call-outline"
          title={t('activeOrder.actions.driver')}
          aria-label={t('activeOrder.actions.callDriver')}
          onPress={() => callPhone(driverPhone)}
        />
      )}
      <ActionButton
        icon="headset-outline"
        title={t('activeOrder.actions.support')}
        onPress={() => callPhone(supportPhone)}
      />
      <ActionButton
        icon="share-outline"
        title={t('activeOrder.actions.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      {!isCrewApproaching(order) && (
        <ActionButton
          icon="list-outline"
          title={t('activeOrder.actions.details')}
          onPress={onOpenDetails}
        />
      )}
      {order.canCancel && (
        <ActionButton icon="close" title={t('activeOrder.actions.cancel')} onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md, marginTop: spacing.sm },
});
