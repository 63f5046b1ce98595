import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { listStatusTimes } from '../../domain/orderTimes';
import { formatInCity, formatTime, formatTimezoneLabel } from '../../i18n/formatDate';
import { spacing, useStyles } from '../../theme';
import CardTitle from './CardTitle';

/** @import { City, Order } from '../../api/schema' */

const STEP_ICON = { name: 'ellipse', size: 10, color: 'pickup' };
const ICON_BY_FINAL_STATUS = {
  completed: { name: 'checkmark-circle', size: 20, color: 'pickup' },
  cancelled: { name: 'close-circle', size: 20, color: 'danger' },
  no_crew: { name: 'alert-circle', size: 20, color: 'warning' },
};

/**
 * The time of every status, in the city's timezone. A row shows the date when the day changes.
 * @param {{ order: Order, city: City }} props
 */
export default function TimelineCard({ order, city }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const events = listStatusTimes(order).map(({ status, time }) => ({
    status,
    dayText: formatInCity(time, city, 'd MMM'),
    timeText: formatTime(time, city),
  }));

  return (
    <Card style={styles.card}>
      <CardTitle title={t('orderDetails.timeline')} captions={[formatTimezoneLabel(city)]} />
      <View role="list">
        {events.map(({ status, dayText, timeText }, index) => {
          const isLast = index === events.length - 1;
          const isNewDay = dayText !== events[index - 1]?.dayText;
          return (
            <View key={status} accessible role="listitem" style={styles.event}>
              <View style={styles.track}>
                <View style={[styles.connector, index > 0 && styles.drawnConnector]} />
                <Icon {...(ICON_BY_FINAL_STATUS[status] ?? STEP_ICON)} />
                <View style={[styles.connector, !isLast && styles.drawnConnector]} />
              </View>
              <Text variant="callout" weight={isLast ? 'semibold' : 'regular'} style={styles.label}>
                {t(`orderDetails.event.${status}`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {isNewDay ? `${dayText}, ${timeText}` : timeText}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingBottom: spacing.md },
    event: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: -spacing.xs },
    track: { alignSelf: 'stretch', alignItems: 'center', width: 20 },
    connector: { flex: 1, width: 2 },
    drawnConnector: { backgroundColor: colors.border },
    label: { flex: 1, paddingVertical: 5 },
  });
