import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';

/**
 * Why an order ended as `cancelled` or `no_crew`.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function EndReason({ order: { status, cancelledBy, cancelReason } }) {
  const { t } = useTranslation();

  if (status === 'no_crew') {
    return (
      <ListRow
        leading={<IconCircle name="hourglass-outline" tone="warning" />}
        title={t('orderDetails.noCrewTitle')}
        subtitle={t('orderDetails.noCrewMessage')}
        style={styles.row}
      />
    );
  }
  return (
    <ListRow
      leading={<IconCircle name="close" tone="danger" />}
      title={t(`orderDetails.cancelledBy.${cancelledBy}`)}
      subtitle={cancelReason && t('orderDetails.cancelReason', { reason: cancelReason })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
