import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/IconButton';
import MapSheetLayout from '../../components/MapSheetLayout';
import { spacing } from '../../theme';
import ArrivalPanel from './ArrivalPanel';
import CancelSheet from './CancelSheet';
import NoCrewActions from './NoCrewActions';
import NoCrewPanel from './NoCrewPanel';
import OrderActions from './OrderActions';
import OrderMap from './OrderMap';
import ScheduledPanel from './ScheduledPanel';
import SearchPanel from './SearchPanel';
import TopBar from './TopBar';
import { useAmountRefetch } from './useAmountRefetch';
import WorkPanel from './WorkPanel';

// Room for the van, its label and the pickup on a small phone.
const MIN_MAP_HEIGHT = 128;

const PANEL_BY_STATUS = {
  created: ScheduledPanel,
  searching: SearchPanel,
  assigned: ArrivalPanel,
  en_route: ArrivalPanel,
  arrived: WorkPanel,
  in_progress: WorkPanel,
  no_crew: NoCrewPanel,
};

/**
 * The map, the panel of the order's status and the actions.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function OrderTracker({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isFollowing, setIsFollowing] = useState(true);
  const [isCancelling, setIsCancelling] = useState(false);
  useAmountRefetch(order);

  const Panel = PANEL_BY_STATUS[order.status];
  const hasSearchFailed = order.status === 'no_crew';
  const openDetails = () => navigation.navigate('OrderDetails', { orderId: order.id });

  return (
    <>
      <MapSheetLayout
        renderMap={(padding) => (
          <OrderMap
            order={order}
            padding={padding}
            isFollowing={isFollowing}
            onPanStart={() => setIsFollowing(false)}
          />
        )}
        topBar={<TopBar order={order} onOpenDetails={openDetails} />}
        mapButton={
          !isFollowing && (
            <IconButton
              icon="scan-outline"
              label={t('activeOrder.resumeFollowing')}
              onPress={() => setIsFollowing(true)}
              isFloating
            />
          )
        }
        footer={
          hasSearchFailed ? (
            <NoCrewActions order={order} />
          ) : (
            <OrderActions
              order={order}
              onOpenDetails={openDetails}
              onCancel={() => setIsCancelling(true)}
            />
          )
        }
        minMapHeight={order.crew.length > 0 ? MIN_MAP_HEIGHT : 0}
        bottomInset={insets.bottom}
      >
        <View style={styles.panel}>
          <Panel order={order} />
        </View>
      </MapSheetLayout>
      <CancelSheet
        order={order}
        isVisible={isCancelling && !hasSearchFailed}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
