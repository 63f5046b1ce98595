import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Divider from '../../components/Divider';
import { playSelectionHaptic } from '../../components/haptics';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StopMarker from '../../components/StopMarker';
import Text from '../../components/Text';
import { useConfig } from '../../hooks/useReferenceData';
import { getStop, setStop, useDraftStore } from '../../stores/draftStore';
import { spacing } from '../../theme';
import RecentAddresses from './RecentAddresses';
import SearchResults from './SearchResults';

/**
 * Finds the address of the draft's stop `route.params.stopIndex`.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps} props
 */
export default function AddressSearchScreen({ navigation, route }) {
  const { stopIndex } = route.params;
  const { t } = useTranslation();
  const { maxQueryLength } = useConfig();
  const currentStop = useDraftStore((draft) => getStop(draft, stopIndex));
  const [searchText, setSearchText] = useState(currentStop?.text ?? '');
  const isPickup = stopIndex === 0;
  const isTooLong = searchText.length > maxQueryLength;
  const isEmpty = searchText.trim() === '';

  function selectAddress(address) {
    playSelectionHaptic();
    setStop(stopIndex, address);
    navigation.goBack();
  }

  function openMap(params) {
    navigation.navigate('PickOnMap', { stopIndex, ...params });
  }

  return (
    <Screen
      title={isPickup ? t('addressSearch.pickupTitle') : t('addressSearch.dropoffTitle')}
      background="surface"
      onBack={navigation.goBack}
    >
      <SearchField
        autoFocus
        selectTextOnFocus
        label={t('addressSearch.label')}
        leading={<StopMarker isPickup={isPickup} />}
        value={searchText}
        onChangeText={setSearchText}
        error={isTooLong ? t('common.tooLong', { max: maxQueryLength }) : undefined}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ListRow
          title={t('addressSearch.pickOnMap')}
          titleColor="primary"
          leading={<IconCircle name="map-outline" tone="success" />}
          onPress={() => openMap()}
        />
        <Divider />
        {isEmpty && <RecentAddresses onSelect={selectAddress} />}
        {!isEmpty && !isTooLong && (
          <SearchResults
            searchText={searchText.trim()}
            onSelect={selectAddress}
            onComplete={setSearchText}
            onOpenMap={openMap}
          />
        )}
        <Text variant="footnote" color="textSecondary" align="center" style={styles.credit}>
          {t('addressSearch.credit')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  credit: { marginTop: 'auto', paddingVertical: spacing.md },
});
