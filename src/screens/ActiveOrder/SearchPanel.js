import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { hasCrewWithdrawn, isCrewLate } from '../../domain/orderProgress';
import { useCity } from '../../hooks/useReferenceData';
import { useServerTime } from '../../hooks/useServerTime';
import { formatTime } from '../../i18n/formatDate';
import LateNotice from './LateNotice';
import OrderSummary from './OrderSummary';
import PanelHeading from './PanelHeading';

/**
 * The search for a crew, with the time it has taken.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function SearchPanel({ order }) {
  const { t } = useTranslation();
  const city = useCity(order.cityId);
  const nowMs = useServerTime(1_000).getTime();

  const startMs = Date.parse(order.statusTimes.searching);
  const durationMs = Date.parse(order.searchDeadlineAt) - startMs;
  const elapsedMs = Math.min(Math.max(nowMs - startMs, 0), durationMs);
  const isReplacement = hasCrewWithdrawn(order);
  const isLate = isCrewLate(order, nowMs);

  const limitText = t('activeOrder.search.subtitle', { count: Math.ceil(durationMs / 60_000) });
  const arrivalText = t(`activeOrder.arrival.expected.${order.mode}`, {
    time: formatTime(order.promisedArrivalAt, city),
  });

  return (
    <>
      <PanelHeading
        title={t(
          isReplacement ? 'activeOrder.search.replacementTitle' : 'activeOrder.search.title',
        )}
        subtitle={isLate ? limitText : `${limitText}\n${arrivalText}`}
        city={city}
        trailing={
          <Text variant="headline" color="textSecondary" role="timer" style={styles.timer}>
            {formatElapsedTime(elapsedMs)}
          </Text>
        }
      />
      <ProgressBar fraction={elapsedMs / durationMs} />
      {isReplacement && <Notice tone="info" message={t('activeOrder.search.crewWithdrawn')} />}
      {isLate && <LateNotice city={city} />}
      <OrderSummary order={order} />
    </>
  );
}

function formatElapsedTime(elapsedMs) {
  const elapsedSeconds = Math.floor(elapsedMs / 1000);
  return `${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
