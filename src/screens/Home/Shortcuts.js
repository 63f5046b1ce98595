import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import RecentAddressRow from '../../components/RecentAddressRow';
import { isOrderActive } from '../../domain/orderStatus';
import { getRecentAddresses } from '../../domain/recentAddresses';
import { useCityOrders } from '../../hooks/useCityOrders';
import { copyOrderToDraft, setStop } from '../../stores/draftStore';
import { formatShortRoute } from './formatShortRoute';

/**
 * The most recent address, which fills the first empty stop, and the last order to repeat.
 * @param {{ pickup: import('../../stores/draftStore').Stop | null }} props
 */
export default function Shortcuts({ pickup }) {
  const { t } = useTranslation();
  const endedOrders = useCityOrders().filter((order) => !isOrderActive(order));
  const recentAddress = getRecentAddresses(endedOrders).find(({ text }) => text !== pickup?.text);
  const [lastOrder] = endedOrders;

  return (
    <View>
      {recentAddress && (
        <RecentAddressRow
          address={recentAddress}
          onPress={() => setStop(pickup ? 1 : 0, recentAddress)}
        />
      )}
      {lastOrder && (
        <ListRow
          title={t('common.repeatOrder')}
          subtitle={formatShortRoute(lastOrder)}
          numberOfLines={1}
          leading={<IconCircle name="repeat" />}
          onPress={() => copyOrderToDraft(lastOrder)}
        />
      )}
    </View>
  );
}
