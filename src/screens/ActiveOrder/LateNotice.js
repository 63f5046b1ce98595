import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { usePhoneCall } from '../../hooks/usePhoneCall';

/**
 * States that the promised arrival time has passed; a press calls the city's support.
 * @param {{ city: import('../../api/schema').City }} props
 */
export default function LateNotice({ city }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t('activeOrder.arrival.late')}
      onPress={() => callPhone(city.supportPhone)}
    />
  );
}
