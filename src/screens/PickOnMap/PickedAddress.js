import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LiveText from '../../components/LiveText';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { formatError } from '../../i18n/format';
import { spacing, typography } from '../../theme';

/**
 * The address under the pin, or why there is none.
 * @param {{
 *   address?: import('../../api/schema').GeocodedAddress,
 *   query: import('@tanstack/react-query').UseQueryResult,
 * }} props
 */
export default function PickedAddress({ address, query }) {
  const { t } = useTranslation();

  if (query.isPaused) return <OfflineBanner message={t('offline.title')} />;
  if (query.isError) {
    return (
      <Notice tone="danger" message={formatError(query.error)} onPress={() => query.refetch()} />
    );
  }
  return (
    <View style={styles.content}>
      {address ? (
        <LiveText variant="heading" role="heading">
          {address.text}
        </LiveText>
      ) : (
        <Skeleton width="70%" height={typography.heading.lineHeight} />
      )}
      {address?.inServiceArea === false ? (
        <Notice tone="danger" message={t('errors.address_outside_service_area')} />
      ) : (
        <Text variant="callout" color="textSecondary">
          {t('pickOnMap.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingBottom: spacing.xs },
});
