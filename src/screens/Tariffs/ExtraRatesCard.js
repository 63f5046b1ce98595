import { useTranslation } from 'react-i18next';

import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { formatRub } from '../../i18n/format';

const EXTRA_RATES = [
  { name: 'mover', field: 'moverHourlyRub', unitKey: 'tariffs.perHour', icon: 'people-outline' },
  { name: 'suburb', field: 'suburbPerKmRub', unitKey: 'tariffs.perKm', icon: 'trail-sign-outline' },
];

/**
 * The mover and suburb rates. A rate that differs between vehicle classes gets a row for each.
 * @param {{ tariffs: import('../../api/schema').Tariff[] }} props
 */
export default function ExtraRatesCard({ tariffs }) {
  const { t } = useTranslation();

  function renderRateRows({ name, field, unitKey, icon }) {
    const isUniform = tariffs.every((tariff) => tariff[field] === tariffs[0][field]);
    return (isUniform ? [tariffs[0]] : tariffs).map((tariff) => (
      <ListRow
        key={`${name}-${tariff.id}`}
        accessible
        leading={<IconCircle name={icon} tone="success" />}
        title={t(`tariffs.${name}`)}
        subtitle={t(isUniform ? `tariffs.${name}Hint` : `vehicleClass.${tariff.vehicleClass}`)}
        trailing={<Text weight="extrabold">{formatRub(tariff[field]) + t(unitKey)}</Text>}
      />
    ));
  }

  return <ListCard>{EXTRA_RATES.flatMap(renderRateRows)}</ListCard>;
}
