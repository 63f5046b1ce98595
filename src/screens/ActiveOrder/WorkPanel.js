import { useTranslation } from 'react-i18next';

import OrderSteps from '../../components/OrderSteps';
import { useCity } from '../../hooks/useReferenceData';
import { formatTime } from '../../i18n/formatDate';
import AccruedCostCard from './AccruedCostCard';
import CrewSummary from './CrewSummary';
import PanelHeading from './PanelHeading';
import VehicleCard from './VehicleCard';

/**
 * The order from the crew's arrival on.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function WorkPanel({ order }) {
  const { t } = useTranslation();
  const city = useCity(order.cityId);
  const arrivalTime = formatTime(order.statusTimes.arrived, city);

  return (
    <>
      <PanelHeading
        title={t(`activeOrder.work.${order.status}`)}
        subtitle={t('activeOrder.work.subtitle', { time: arrivalTime })}
        city={city}
      />
      <OrderSteps status={order.status} />
      {order.status === 'arrived' && <VehicleCard order={order} />}
      <AccruedCostCard order={order} city={city} />
      <CrewSummary order={order} />
    </>
  );
}
