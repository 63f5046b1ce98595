import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { formatTimezoneLabel } from '../../i18n/formatDate';
import { spacing } from '../../theme';

/**
 * The status in large type. Times on the panel are the city's, which is stated if the phone's differ.
 * @param {{
 *   title: string,
 *   subtitle: string,
 *   city: import('../../api/schema').City,
 *   trailing?: import('react').ReactNode,
 * }} props
 */
export default function PanelHeading({ title, subtitle, city, trailing }) {
  const timezoneLabel = formatTimezoneLabel(city);
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      <Text variant="callout" color="textSecondary">
        {subtitle}
      </Text>
      {timezoneLabel && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {timezoneLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
