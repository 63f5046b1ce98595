import { useTranslation } from 'react-i18next';

import OrderSteps from '../../components/OrderSteps';
import { getEtaMinutes } from '../../domain/crewTracking';
import { isCrewLate } from '../../domain/orderProgress';
import { useLiveCrew } from '../../hooks/useLiveCrew';
import { useCity } from '../../hooks/useReferenceData';
import { useServerTimeSelector } from '../../hooks/useServerTimeSelector';
import { formatTime } from '../../i18n/formatDate';
import CrewSummary from './CrewSummary';
import LateNotice from './LateNotice';
import PanelHeading from './PanelHeading';
import VehicleCard from './VehicleCard';

/**
 * An assigned crew on its way to the pickup.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function ArrivalPanel({ order }) {
  const city = useCity(order.cityId);
  const isLate = useServerTimeSelector((nowMs) => isCrewLate(order, nowMs));

  return (
    <>
      <ArrivalHeading order={order} city={city} />
      <OrderSteps status={order.status} />
      {isLate && <LateNotice city={city} />}
      <VehicleCard order={order} />
      <CrewSummary order={order} />
    </>
  );
}

function ArrivalHeading({ order, city }) {
  const { t } = useTranslation();
  const [driver] = useLiveCrew(order);
  const etaMinutes = getEtaMinutes(driver);
  const title =
    order.status === 'en_route' && etaMinutes
      ? t('activeOrder.arrival.eta', { count: etaMinutes })
      : t(`activeOrder.arrival.${order.status}`);
  const promiseText = t(`activeOrder.arrival.promised.${order.mode}`, {
    time: formatTime(order.promisedArrivalAt, city),
  });
  // Keeps the house number on the line of its street.
  const pickupText = order.pickup.text.replaceAll(', ', ',\u00a0');

  return <PanelHeading title={title} subtitle={`${promiseText} · ${pickupText}`} city={city} />;
}
