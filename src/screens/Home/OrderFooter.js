import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { getCargoLines } from '../../domain/cargoCatalog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { formatHours, formatRub } from '../../i18n/format';
import { deleteDraft } from '../../stores/draftStore';
import ProblemNotice from './ProblemNotice';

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

  function submitOrder({ comment, scheduledAt }) {
    const orderRequest = {
      cityId: city.id,
      pickup: draft.pickup,
      dropoffs: draft.dropoffs,
      vehicleClass: draft.vehicleClass,
      moverCount: draft.moverCount,
      mode: draft.mode,
      scheduledAt: scheduledAt?.toISOString(),
      comment,
      cargoItems: getCargoLines(draft.cargoCounts).map(({ item, count }) => ({
        itemId: item.id,
        // Dispatch and the crew read Russian, whatever the customer's language.
        name: t(`cargo.items.${item.id}`, { lng: 'ru' }),
        count,
      })),
      expectedEstimateRub: cost.totalRub,
    };
    setSubmittedDraft(draft);
    placeOrder.mutate(orderRequest, { onSuccess: openOrder });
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
