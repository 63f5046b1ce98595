import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';

export const SHEET_HANDLE_HEIGHT = 20;

/**
 * A bottom sheet in the app's style, as high as its content.
 * @param {import('@gorhom/bottom-sheet').BottomSheetProps} props
 */
export default function Sheet(props) {
  return (
    <BottomSheet
      // By default the whole sheet is one adjustable element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 16px ${colors.shadow}`,
      pointerEvents: 'none',
    },
    handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    indicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  });
