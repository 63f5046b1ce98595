import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createTariffsQuery } from '../../api/referenceData';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PullToRefresh from '../../components/PullToRefresh';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatCityName } from '../../i18n/format';
import { formatInCity } from '../../i18n/formatDate';
import { radii } from '../../theme';
import ExtraRatesCard from './ExtraRatesCard';
import TariffCard from './TariffCard';

/** The tariffs in force in the customer's city. */
export default function TariffsScreen() {
  const { t } = useTranslation();
  const city = useCurrentCity();
  const tariffsQuery = useQuery(createTariffsQuery(city.id));
  const { data: tariffs, dataUpdatedAt } = tariffsQuery;
  const updateTimeText = formatInCity(dataUpdatedAt, city, 'd MMMM, HH:mm');
  useRefetchOnFocus(tariffsQuery);

  return (
    <Screen title={t('tariffs.title', { city: formatCityName(city) })}>
      {tariffs ? (
        <ScrollContent refreshControl={<PullToRefresh queries={[tariffsQuery]} />}>
          <OfflineBanner message={t('tariffs.cached', { time: updateTimeText })} />
          {tariffs.length > 0 ? <TariffList tariffs={tariffs} /> : <NoTariffs city={city} />}
        </ScrollContent>
      ) : (
        <QueryFallback query={tariffsQuery} skeleton={<TariffsSkeleton />} />
      )}
    </Screen>
  );
}

function TariffList({ tariffs }) {
  const { t } = useTranslation();
  return (
    <>
      {tariffs.map((tariff) => (
        <TariffCard key={tariff.id} tariff={tariff} />
      ))}
      <ExtraRatesCard tariffs={tariffs} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('tariffs.billing')}
      </Text>
    </>
  );
}

function NoTariffs({ city }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <EmptyState
      icon="pricetags-outline"
      tone="warning"
      title={t('tariffs.emptyTitle')}
      message={t('tariffs.emptyMessage')}
    >
      <Button title={t('common.callSupport')} onPress={() => callPhone(city.supportPhone)} />
    </EmptyState>
  );
}

function TariffsSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Skeleton width="28%" height={18} />
          <Skeleton width="50%" height={28} />
          <Skeleton width="80%" height={26} radius={radii.pill} />
        </Card>
      ))}
    </ScrollContent>
  );
}
