import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MapSheetLayout from '../../components/MapSheetLayout';
import { spacing } from '../../theme';
import ArrivalPanel from './ArrivalPanel';
import CancelSheet from './CancelSheet';
import DetailsSheet from './DetailsSheet';
import NoCrewActions from './NoCrewActions';
import NoCrewPanel from './NoCrewPanel';
import OrderActions from './OrderActions';
import OrderMap from './OrderMap';
import ScheduledPanel from './ScheduledPanel';
import SearchPanel from './SearchPanel';
import TopBar from './TopBar';
import { useAmountRefetch } from './useAmountRefetch';
import WorkPanel from './WorkPanel';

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
  const insets = useSafeAreaInsets();
  const [isFollowing, setIsFollowing] = useState(true);
  const [openSheetName, setOpenSheetName] = useState(null);
  useAmountRefetch(order);

  const Panel = PANEL_BY_STATUS[order.status];
  const openDetails = () => setOpenSheetName('details');
  const openCancellation = () => setOpenSheetName('cancel');
  const closeSheet = () => setOpenSheetName(null);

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
        topBar={
          <TopBar
            orderId={order.id}
            isFollowing={isFollowing}
            onFollow={() => setIsFollowing(true)}
          />
        }
        footer={
          order.status === 'no_crew' ? (
            <NoCrewActions order={order} />
          ) : (
            <OrderActions order={order} onOpenDetails={openDetails} onCancel={openCancellation} />
          )
        }
        bottomInset={insets.bottom}
      >
        <View style={styles.panel}>
          <Panel order={order} onOpenDetails={openDetails} />
        </View>
      </MapSheetLayout>
      <DetailsSheet order={order} isVisible={openSheetName === 'details'} onClose={closeSheet} />
      <CancelSheet
        order={order}
        isVisible={openSheetName === 'cancel' && order.status !== 'no_crew'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
