import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import { useCity, useConfig } from '../../hooks/useReferenceData';
import { formatDateTime, formatTime } from '../../i18n/formatDate';
import OrderSummary from './OrderSummary';
import PanelHeading from './PanelHeading';

/**
 * A scheduled order before its search begins.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function ScheduledPanel({ order }) {
  const { t } = useTranslation();
  const city = useCity(order.cityId);
  const { scheduledSearchLeadMinutes } = useConfig();
  const searchStartTime = subMinutes(order.scheduledAt, scheduledSearchLeadMinutes);

  return (
    <>
      <PanelHeading
        title={formatDateTime(order.scheduledAt, city)}
        subtitle={t('activeOrder.scheduled.subtitle', { time: formatTime(searchStartTime, city) })}
        city={city}
        trailing={<Icon name="calendar-outline" color="primary" />}
      />
      <OrderSummary order={order} />
    </>
  );
}
