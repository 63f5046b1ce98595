import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchNearestAddress } from '../../api/geocode';
import Button from '../../components/Button';
import CenterPin from '../../components/CenterPin';
import CityMap from '../../components/CityMap';
import IconButton from '../../components/IconButton';
import MapSheetLayout from '../../components/MapSheetLayout';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { getStop, setStop, useDraftStore } from '../../stores/draftStore';
import PickedAddress from './PickedAddress';

const HOUSE_ZOOM = 15.5;

/**
 * Sets the draft's stop `route.params.stopIndex` by moving the map under a pin. The map opens at
 * the params' `lat` and `lon`, if given. `addressText` names a house that the address data lacks.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps} props
 */
export default function PickOnMapScreen({ navigation, route }) {
  const { stopIndex, addressText } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const city = useCurrentCity();
  const requestPosition = useCurrentPosition();
  const [center, setCenter] = useState(() => getInitialCenter(route.params, city));
  const [isPanning, setIsPanning] = useState(false);

  const { lat, lon, zoom = HOUSE_ZOOM } = center;
  const camera = useMemo(() => ({ points: [{ lat, lon }], zoom }), [lat, lon, zoom]);
  const query = useQuery({
    queryKey: ['nearestAddress', city.id, lat, lon],
    queryFn: () => fetchNearestAddress(city.id, { lat, lon }),
  });
  const address = query.data && { ...query.data, text: addressText ?? query.data.text };

  function handlePanEnd(nextCenter) {
    setIsPanning(false);
    setCenter(nextCenter);
  }

  async function moveToCurrentPosition() {
    const position = await requestPosition();
    if (position) setCenter(position);
  }

  function confirmPoint() {
    setStop(stopIndex, address);
    navigation.popToTop();
  }

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        <CityMap
          camera={camera}
          padding={padding}
          onPanStart={() => setIsPanning(true)}
          onPanEnd={handlePanEnd}
        >
          <CenterPin
            label={t('map.stopLetters')[stopIndex]}
            isPickup={stopIndex === 0}
            isLifted={isPanning}
          />
        </CityMap>
      )}
      topBar={
        <IconButton
          isFloating
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
      mapButton={
        <IconButton
          isFloating
          icon="navigate-outline"
          label={t('home.locate')}
          onPress={moveToCurrentPosition}
        />
      }
      footer={
        <Button
          title={t('pickOnMap.confirm')}
          disabled={!address || isPanning}
          onPress={confirmPoint}
        />
      }
      bottomInset={insets.bottom}
    >
      <PickedAddress address={address} query={query} />
    </MapSheetLayout>
  );
}

function getInitialCenter({ stopIndex, lat, lon }, city) {
  if (lat !== undefined) return { lat, lon };
  const draft = useDraftStore.getState();
  return getStop(draft, stopIndex) ?? draft.pickup ?? { lat: city.centerLat, lon: city.centerLon };
}
