import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import MapSheetLayout from '../../components/MapSheetLayout';
import Text from '../../components/Text';
import { useOrderForm } from '../../hooks/useOrderForm';
import ActiveOrderCards from './ActiveOrderCards';
import CityChip from './CityChip';
import HomeMap from './HomeMap';
import OrderFooter from './OrderFooter';
import OrderOptions from './OrderOptions';
import ProblemNotice from './ProblemNotice';
import Shortcuts from './Shortcuts';
import StopList from './StopList';
import { useHomeCamera } from './useHomeCamera';
import { usePickupAtPoint } from './usePickupAtPoint';
import { useQuote } from './useQuote';

/** The map and the order form. The form's options appear once both addresses are set. */
export default function HomeScreen() {
  const { t } = useTranslation();
  const form = useOrderForm();
  const { draft } = form;
  const quote = useQuote(draft);
  const { camera, resetCamera } = useHomeCamera(draft, quote);
  const { setPickupAtPoint, setPickupAtCurrentPosition } = usePickupAtPoint();

  async function handlePinDrop({ zoom, ...point }) {
    await setPickupAtPoint(point);
    resetCamera(zoom);
  }

  const mapButton = quote.hasRoute
    ? { icon: 'scan-outline', label: t('home.showRoute'), onPress: () => resetCamera() }
    : { icon: 'navigate-outline', label: t('home.locate'), onPress: setPickupAtCurrentPosition };

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        <HomeMap
          draft={draft}
          quote={quote}
          camera={camera}
          padding={padding}
          onPinDrop={handlePinDrop}
        />
      )}
      topBar={<CityChip />}
      mapButton={<IconButton isFloating {...mapButton} />}
      footer={quote.hasRoute && <OrderFooter form={form} quote={quote} />}
    >
      <ActiveOrderCards isImmediateOnly={quote.hasRoute} />
      {!quote.hasRoute && (
        <Text variant="heading" role="heading">
          {t('home.title')}
        </Text>
      )}
      <StopList draft={draft} invalidStopIndex={quote.error?.details?.pointIndex} />
      {quote.hasRoute ? (
        <OrderOptions form={form} quote={quote} />
      ) : (
        <>
          <ProblemNotice quote={quote} />
          <Shortcuts pickup={draft.pickup} />
        </>
      )}
    </MapSheetLayout>
  );
}
