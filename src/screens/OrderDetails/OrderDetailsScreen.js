import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createOrderQuery } from '../../api/orderQueries';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/OfflineBanner';
import PullToRefresh from '../../components/PullToRefresh';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import { showErrorToast } from '../../components/ToastHost';
import { isOrderActive } from '../../domain/orderStatus';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useCity } from '../../hooks/useReferenceData';
import { useRepeatOrder } from '../../hooks/useRepeatOrder';
import { useServices } from '../../hooks/useServices';
import { formatOrderSummary } from '../../i18n/formatOrder';
import BillCard from './BillCard';
import CrewCard from './CrewCard';
import JobCard from './JobCard';
import RatingCard from './RatingCard';
import TimelineCard from './TimelineCard';

/**
 * Everything about one order, in any status.
 * @param {{ navigation: object, route: { params: { orderId: string } } }} props
 */
export default function OrderDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const orderQuery = useQuery(createOrderQuery(route.params.orderId));

  if (orderQuery.data) return <LoadedOrder orderQuery={orderQuery} onBack={navigation.goBack} />;
  return (
    <Screen title={t('orderDetails.title')} onBack={navigation.goBack}>
      <QueryFallback query={orderQuery} skeleton={<OrderSkeleton />} />
    </Screen>
  );
}

function LoadedOrder({ orderQuery, onBack }) {
  const order = orderQuery.data;
  const { t } = useTranslation();
  const { shareService } = useServices();
  const city = useCity(order.cityId);
  const callPhone = usePhoneCall();
  const repeatOrder = useRepeatOrder();

  function shareOrder() {
    shareService.shareText(formatOrderSummary(order, city)).catch(showErrorToast);
  }

  return (
    <Screen
      title={t('common.orderNumber', { number: order.orderNumber })}
      onBack={onBack}
      headerAction={
        <IconButton icon="share-outline" label={t('orderDetails.share')} onPress={shareOrder} />
      }
      footer={
        !isOrderActive(order) && (
          <Button title={t('common.repeatOrder')} onPress={() => repeatOrder(order)} />
        )
      }
    >
      <ScrollContent
        testID="order-details"
        refreshControl={<PullToRefresh queries={[orderQuery]} />}
      >
        <OfflineBanner />
        <BillCard order={order} />
        {order.status === 'completed' && <RatingCard order={order} />}
        <JobCard order={order} city={city} />
        {order.crew.length > 0 && <CrewCard crew={order.crew} />}
        <TimelineCard order={order} city={city} />
        <ListCard>
          <ListRow
            leading={<IconCircle name="headset-outline" tone="success" />}
            title={t('common.callSupport')}
            subtitle={t('orderDetails.supportHint', { number: order.orderNumber })}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => callPhone(city.supportPhone)}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

function OrderSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <Card>
        <Skeleton width="35%" height={14} />
        <Skeleton width="45%" height={32} />
        <Skeleton height={160} />
      </Card>
      <Card>
        <Skeleton width="50%" height={20} />
        <Skeleton width="65%" height={16} />
        <Skeleton width="75%" height={16} />
      </Card>
    </ScrollContent>
  );
}
