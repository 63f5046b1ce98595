import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { formatHours, formatRub } from '../../i18n/format';
import { deleteDraft } from '../../stores/draftStore';
import { createOrderRequest } from './createOrderRequest';
import ProblemNotice from './ProblemNotice';
import { useOrderRecovery } from './useOrderRecovery';

/**
 * The Order button with the price on it, under the reason why it is disabled or has failed.
 * @param {{
 *   form: ReturnType<typeof import('../../hooks/useOrderForm').useOrderForm>,
 *   quote: import('./useQuote').Quote,
 * }} props
 */
export default function OrderFooter({ form, quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCurrentCity();
  const isOnline = useIsOnline();
  const placeOrder = usePlaceOrder();
  const [submittedDraft, setSubmittedDraft] = useState(null);

  const { draft, errors, handleSubmit } = form;
  const cost = quote.estimate?.cost;
  const fieldError = errors.scheduledAt ?? errors.comment;
  const orderRequest = createOrderRequest(draft, city);
  useOrderRecovery(orderRequest);

  function submitOrder() {
    setSubmittedDraft(draft);
    placeOrder.mutate(
      { ...orderRequest, expectedEstimateRub: cost.totalRub },
      { onSuccess: openOrder },
    );
  }

  function openOrder(order) {
    navigation.navigate('ActiveOrder', { orderId: order.id });
    deleteDraft();
  }

  const price =
    cost &&
    t('home.price', { amount: formatRub(cost.totalRub), hours: formatHours(cost.billableHours) });

  return (
    <>
      <ProblemNotice
        quote={quote}
        fieldError={fieldError}
        orderError={draft === submittedDraft ? placeOrder.error : null}
      />
      <Button
        title={t('home.order')}
        detail={quote.isCalculating ? t('home.calculating') : price}
        disabled={!isOnline || !cost || Boolean(quote.error ?? fieldError)}
        isLoading={placeOrder.isPending}
        onPress={() => handleSubmit(submitOrder)()}
      />
    </>
  );
}
