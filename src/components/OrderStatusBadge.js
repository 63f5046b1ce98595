import { useTranslation } from 'react-i18next';

import StatusBadge from './StatusBadge';

const TONE_BY_STATUS = {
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

/** @param {{ order: import('../api/schema').Order }} props */
export default function OrderStatusBadge({ order }) {
  const { t } = useTranslation();
  return (
    <StatusBadge label={t(`orderStatus.${order.status}`)} tone={TONE_BY_STATUS[order.status]} />
  );
}
