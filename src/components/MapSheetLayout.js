import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useStyles } from '../theme';
import Sheet, { SHEET_HANDLE_HEIGHT } from './Sheet';

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const COLLAPSED_HEIGHT = 76;
// The sheet appends the height of its content as the second snap point.
const SNAP_POINTS = [COLLAPSED_HEIGHT];
const EXPANDED_INDEX = 1;
// When its container is resized, the sheet ignores a move to position 0.
const MIN_SHEET_POSITION = 1;

/**
 * A full-screen map under a top bar and a collapsible sheet. `renderMap` receives the area that
 * they cover. `mapButton` rides above the sheet, and `footer` stays in view below it.
 * The sheet scrolls rather than leave less than `minMapHeight` of the map uncovered.
 * @param {{
 *   renderMap: (padding: { top: number, bottom: number }) => import('react').ReactNode,
 *   topBar: import('react').ReactNode,
 *   mapButton?: import('react').ReactNode,
 *   footer?: import('react').ReactNode,
 *   bottomInset?: number,
 *   minMapHeight?: number,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function MapSheetLayout({
  renderMap,
  topBar,
  mapButton,
  footer,
  bottomInset = 0,
  minMapHeight = 0,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [sheetAreaHeight, setSheetAreaHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const sheetPosition = useSharedValue(0);
  const mapButtonStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetPosition.get() }],
  }));

  const minSheetPosition = Math.max(minMapHeight, MIN_SHEET_POSITION);
  const maxSheetHeight = Math.max(sheetAreaHeight - minSheetPosition, 2 * COLLAPSED_HEIGHT);
  const expandedHeight = Math.min(contentHeight + SHEET_HANDLE_HEIGHT, maxSheetHeight);
  const isContentCutOff = isCollapsed || contentHeight + SHEET_HANDLE_HEIGHT > maxSheetHeight;
  const top = insets.top + TOP_BAR_HEIGHT;
  const bottom = (isCollapsed ? COLLAPSED_HEIGHT : expandedHeight) + footerHeight;
  const mapPadding = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View style={styles.screen}>
      {renderMap(mapPadding)}
      <View style={[styles.topBar, { marginTop: insets.top }]}>{topBar}</View>
      <View style={styles.sheetArea} onLayout={(event) => setSheetAreaHeight(getHeight(event))}>
        <Animated.View style={[styles.mapButton, mapButtonStyle]}>{mapButton}</Animated.View>
        <Sheet
          snapPoints={SNAP_POINTS}
          index={EXPANDED_INDEX}
          maxDynamicContentSize={maxSheetHeight}
          animatedPosition={sheetPosition}
          onChange={(index) => setIsCollapsed(index !== EXPANDED_INDEX)}
        >
          <BottomSheetScrollView>
            <View
              style={[styles.content, !footer && styles.contentWithoutFooter]}
              onLayout={(event) => setContentHeight(getHeight(event))}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </View>
      <View
        style={[styles.footerArea, { paddingBottom: bottomInset }]}
        onLayout={(event) => setFooterHeight(getHeight(event))}
      >
        {footer && (
          <View style={[styles.footer, isContentCutOff && styles.footerEdge]}>{footer}</View>
        )}
      </View>
    </View>
  );
}

function getHeight(layoutEvent) {
  return Math.round(layoutEvent.nativeEvent.layout.height);
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
    topBar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      height: TOP_BAR_HEIGHT,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    sheetArea: { flex: 1, pointerEvents: 'box-none' },
    mapButton: { position: 'absolute', top: -sizes.touchTarget - spacing.sm, right: spacing.lg },
    // The minimum keeps the content's snap point above the collapsed one.
    content: {
      minHeight: COLLAPSED_HEIGHT - SHEET_HANDLE_HEIGHT + 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    contentWithoutFooter: { paddingBottom: spacing.xs },
    footerArea: { backgroundColor: colors.surface },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.surface,
    },
    footerEdge: { borderTopColor: colors.border },
  });
