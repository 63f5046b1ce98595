import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { createTariffsQuery } from '../../api/referenceData';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import { CARGO_CATALOG, CARGO_PRESETS, getCargoLines } from '../../domain/cargoCatalog';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { updateDraft, useDraftStore } from '../../stores/draftStore';
import { radii, spacing, useStyles } from '../../theme';
import CargoItemRow from './CargoItemRow';
import RecommendationPanel from './RecommendationPanel';

/**
 * Lists the cargo and recommends a class and a mover count for it.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps} props
 */
export default function CargoScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tariffs = useQuery(createTariffsQuery(useCurrentCity().id));
  const cargoCounts = useDraftStore((draft) => draft.cargoCounts);
  // Sorted only on opening and by a preset, so that a row never moves while it is being tapped.
  const [items, setItems] = useState(() => sortChosenFirst(cargoCounts));

  function applyPreset(presetCounts) {
    updateDraft({ cargoCounts: presetCounts });
    setItems(sortChosenFirst(presetCounts));
  }

  function acceptRecommendation({ tariff, moverCount }) {
    updateDraft({ vehicleClass: tariff.vehicleClass, moverCount });
    navigation.goBack();
  }

  if (!tariffs.data) {
    return (
      <Screen title={t('cargo.title')} onBack={navigation.goBack}>
        <ScrollContent>
          <QueryFallback query={tariffs} skeleton={<Skeleton height={320} radius={radii.card} />} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('cargo.title')}
      onBack={navigation.goBack}
      footer={
        <RecommendationPanel
          cargoLines={getCargoLines(cargoCounts)}
          tariffs={tariffs.data}
          onAccept={acceptRecommendation}
        />
      }
    >
      <View role="radiogroup" aria-label={t('cargo.presetGroup')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.presets}
        >
          {Object.entries(CARGO_PRESETS).map(([presetId, presetCounts]) => {
            const isSelected = shallow(presetCounts, cargoCounts);
            return (
              <Chip
                key={presetId}
                label={t(`cargo.presets.${presetId}`)}
                isSelected={isSelected}
                onPress={() => applyPreset(isSelected ? {} : presetCounts)}
              />
            );
          })}
        </ScrollView>
      </View>
      <FlatList
        // A new order of rows starts again at the top.
        key={items.map((item) => item.id).join()}
        data={items}
        renderItem={({ item }) => <CargoItemRow item={item} />}
        ItemSeparatorComponent={Divider}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

function sortChosenFirst(cargoCounts) {
  const chosenItems = getCargoLines(cargoCounts).map((line) => line.item);
  return [...chosenItems, ...CARGO_CATALOG.filter((item) => !chosenItems.includes(item))];
}

const createStyles = (colors) =>
  StyleSheet.create({
    presets: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    list: {
      marginHorizontal: spacing.lg,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface,
    },
    listContent: { paddingHorizontal: spacing.md },
  });
