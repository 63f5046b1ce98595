import { useCurrentCity } from '../hooks/useReferenceData';
import { formatAddressDetails, formatCityName } from '../i18n/format';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

/** @param {{ address: import('../api/schema').OrderAddress, onPress: () => void }} props */
export default function RecentAddressRow({ address, onPress }) {
  const city = useCurrentCity();
  const cityName = address.inCity ? formatCityName(city) : '';
  return (
    <ListRow
      title={address.text}
      subtitle={formatAddressDetails(address.details) || cityName}
      numberOfLines={1}
      leading={<IconCircle name="time-outline" />}
      onPress={onPress}
    />
  );
}
