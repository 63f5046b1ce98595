import { useTranslation } from 'react-i18next';

import { getEtaMinutes } from '../domain/crewTracking';
import { useLiveCrew } from '../hooks/useLiveCrew';
import { formatDuration } from '../i18n/format';
import StatusBadge from './StatusBadge';

export const TONE_BY_STATUS = {
  created: 'info',
  searching: 'warning',
  assigned: 'info',
  en_route: 'info',
  arrived: 'info',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'danger',
  no_crew: 'warning',
};

/**
 * The order's status, with the van's ETA while it is en route.
 * @param {{ order: import('../api/schema').Order }} props
 */
export default function OrderStatusBadge({ order }) {
  const { t } = useTranslation();
  const label = t(`orderStatus.${order.status}`);
  const tone = TONE_BY_STATUS[order.status];
  if (order.status === 'en_route') return <EtaBadge order={order} label={label} tone={tone} />;
  return <StatusBadge label={label} tone={tone} />;
}

function EtaBadge({ order, label, tone }) {
  const [driver] = useLiveCrew(order);
  const etaMinutes = getEtaMinutes(driver);
  return (
    <StatusBadge
      label={etaMinutes ? `${label} · ${formatDuration(etaMinutes)}` : label}
      tone={tone}
    />
  );
}
