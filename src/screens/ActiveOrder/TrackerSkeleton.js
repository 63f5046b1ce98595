import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Skeleton from '../../components/Skeleton';
import { radii, spacing, useStyles } from '../../theme';
import BackButton from './BackButton';

const ACTION_COUNT = 4;

/** The outline of the map and the sheet, shown while the order loads. */
export default function TrackerSkeleton() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.topBar}>
        <BackButton />
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Skeleton width="60%" height={26} />
        <Skeleton width="85%" height={16} />
        <Skeleton height={96} radius={radii.card} />
        <View style={styles.actions}>
          {Array.from({ length: ACTION_COUNT }, (_, index) => (
            <Skeleton key={index} width={48} height={48} radius={radii.pill} />
          ))}
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.mapLand },
    topBar: { paddingHorizontal: spacing.lg },
    sheet: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 16px ${colors.shadow}`,
    },
    actions: { flexDirection: 'row', justifyContent: 'space-around', marginTop: spacing.xs },
  });
