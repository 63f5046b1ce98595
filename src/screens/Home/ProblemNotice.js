import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatError } from '../../i18n/format';

// Refusals that a retry cannot change.
const QUOTE_REFUSAL_CODES = [
  'address_outside_service_area',
  'dropoff_too_close',
  'tariff_unavailable',
  'vehicle_class_unavailable',
];

/**
 * The most important reason why the order cannot be, or was not, placed.
 * @param {{
 *   quote: import('./useQuote').Quote,
 *   fieldError?: import('react-hook-form').FieldError,
 *   orderError?: import('../../api/client').ApiError,
 * }} props
 */
export default function ProblemNotice({ quote, fieldError, orderError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineBanner message={t('offline.title')} />;
  if (QUOTE_REFUSAL_CODES.includes(quote.error?.code)) {
    return <Notice tone="danger" message={formatError(quote.error)} />;
  }
  if (quote.error) {
    return <Notice tone="danger" message={t('home.estimateFailed')} onPress={quote.refetch} />;
  }
  if (fieldError) return <Notice tone="danger" message={fieldError.message} />;
  if (!orderError) return null;
  if (orderError.code === 'network_error') {
    return <Notice tone="warning" message={t('home.responseLost')} />;
  }

  const orderId = orderError.details?.orderId;
  const openExistingOrder = () => navigation.navigate('ActiveOrder', { orderId });
  return (
    <Notice
      tone="warning"
      message={formatError(orderError)}
      onPress={orderId ? openExistingOrder : undefined}
    />
  );
}
