import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import RecentAddressRow from '../../components/RecentAddressRow';
import Text from '../../components/Text';
import { getRecentAddresses } from '../../domain/recentAddresses';
import { useCityOrders } from '../../hooks/useCityOrders';
import { spacing } from '../../theme';

const MAX_ADDRESS_COUNT = 8;

/** @param {{ onSelect: (address: import('../../api/schema').OrderAddress) => void }} props */
export default function RecentAddresses({ onSelect }) {
  const { t } = useTranslation();
  const addresses = getRecentAddresses(useCityOrders()).slice(0, MAX_ADDRESS_COUNT);

  if (addresses.length === 0) {
    return (
      <EmptyState
        icon="location"
        title={t('addressSearch.promptTitle')}
        message={t('addressSearch.promptMessage')}
      />
    );
  }
  return (
    <>
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        role="heading"
        style={styles.heading}
      >
        {t('addressSearch.recent')}
      </Text>
      {addresses.map((address) => (
        <RecentAddressRow key={address.text} address={address} onPress={() => onSelect(address)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
