import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import { radii } from '../../theme';

/** The shape of an order card that is loading. */
export default function OrderCardSkeleton() {
  return (
    <Card>
      <Skeleton width={104} height={26} radius={radii.pill} />
      <View style={styles.row}>
        <Skeleton width="48%" height={20} />
        <Skeleton width="22%" height={20} />
      </View>
      <Skeleton width="62%" height={16} />
      <Skeleton width="74%" height={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
