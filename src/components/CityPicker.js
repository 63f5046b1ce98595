import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { filterCities } from '../domain/citySearch';
import { useCities } from '../hooks/useReferenceData';
import { formatCityName } from '../i18n/format';
import { spacing } from '../theme';
import Divider from './Divider';
import EmptyState from './EmptyState';
import { playSelectionHaptic } from './haptics';
import Icon from './Icon';
import ListRow from './ListRow';
import ModalWindow from './ModalWindow';
import Screen from './Screen';
import SearchField from './SearchField';

/**
 * A full-screen, searchable list of the served cities. It closes itself after `onSelect`.
 * @param {{
 *   isVisible: boolean,
 *   selectedCityId: string | null,
 *   onSelect: (cityId: string) => void,
 *   onClose: () => void,
 * }} props
 */
export default function CityPicker({ isVisible, ...listProps }) {
  const { t } = useTranslation();
  return (
    <ModalWindow
      isVisible={isVisible}
      onClose={listProps.onClose}
      label={t('cityPicker.title')}
      animationType="slide"
      transparent={false}
    >
      <Screen title={t('cityPicker.title')} onBack={listProps.onClose} background="surface">
        <CityList {...listProps} />
      </Screen>
    </ModalWindow>
  );
}

function CityList({ selectedCityId, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const cities = filterCities(useCities(), searchText).sort((first, second) =>
    formatCityName(first).localeCompare(formatCityName(second), i18n.language),
  );

  function selectCity(city) {
    playSelectionHaptic();
    onSelect(city.id);
    onClose();
  }

  return (
    <>
      <SearchField
        label={t('cityPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlatList
        data={cities}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('cityPicker.emptyTitle')}
            message={t('cityPicker.emptyMessage')}
          />
        }
        renderItem={({ item: city }) => (
          <ListRow
            role="radio"
            aria-checked={city.id === selectedCityId}
            title={formatCityName(city)}
            trailing={
              city.id === selectedCityId && <Icon name="checkmark-circle" color="primary" />
            }
            onPress={() => selectCity(city)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
