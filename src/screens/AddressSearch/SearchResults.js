import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAddressSearchQuery } from '../../api/geocode';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import QueryFallback from '../../components/QueryFallback';
import Skeleton from '../../components/Skeleton';
import StatusBadge from '../../components/StatusBadge';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { radii, spacing } from '../../theme';
import { findTypedHouse } from './typedHouse';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 150;

/**
 * The suggestions for `searchText`. A street completes the text or, once the customer has typed
 * a house that the data lacks, opens the map.
 * @param {{
 *   searchText: string,
 *   onSelect: (address: import('../../api/schema').GeocodedAddress) => void,
 *   onComplete: (searchText: string) => void,
 *   onOpenMap: (params: { lat: number, lon: number, addressText?: string }) => void,
 * }} props
 */
export default function SearchResults({ searchText, onSelect, onComplete, onOpenMap }) {
  const { t } = useTranslation();
  const city = useCurrentCity();
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS);
  const query = useQuery({
    ...createAddressSearchQuery(city.id, debouncedText),
    placeholderData: keepPreviousData,
  });

  function getRowProps(address) {
    const { kind, inServiceArea, locality, text, lat, lon } = address;
    if (kind !== 'street' || !inServiceArea) {
      return { subtitle: locality, onPress: () => onSelect(address) };
    }
    const house = findTypedHouse(searchText, address.title);
    if (!house && !searchText.startsWith(text)) {
      return { subtitle: locality, onPress: () => onComplete(`${text}, `) };
    }
    return {
      subtitle: t('addressSearch.streetHint', { locality }),
      onPress: () => onOpenMap({ lat, lon, addressText: house && `${text}, ${house}` }),
    };
  }

  if (!query.data || query.isPaused)
    return <QueryFallback query={query} skeleton={<ResultsSkeleton />} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="warning"
        title={t('addressSearch.emptyTitle')}
        message={t('addressSearch.emptyMessage')}
      />
    );
  }
  return query.data.map((address, index) => (
    <Fragment key={`${address.text}:${address.lat},${address.lon}`}>
      {index > 0 && <Divider />}
      <ListRow
        title={address.title}
        leading={<IconCircle name={address.inCity ? 'location-outline' : 'trail-sign-outline'} />}
        trailing={<AreaBadge address={address} />}
        {...getRowProps(address)}
      />
    </Fragment>
  ));
}

function AreaBadge({ address }) {
  const { t } = useTranslation();
  if (!address.inServiceArea)
    return <StatusBadge tone="danger" label={t('addressSearch.outside')} />;
  if (!address.inCity) return <StatusBadge tone="warning" label={t('addressSearch.suburb')} />;
  return null;
}

function ResultsSkeleton() {
  return ['70%', '55%', '62%'].map((titleWidth) => (
    <View key={titleWidth} style={styles.skeletonRow}>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <View style={styles.skeletonTexts}>
        <Skeleton width={titleWidth} height={14} />
        <Skeleton width="25%" height={10} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
