import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useCity } from '../../hooks/useReferenceData';

/** @param {{ cityId: string, variant?: 'filled' | 'plain' }} props */
export default function SupportButton({ cityId, variant }) {
  const { t } = useTranslation();
  const { supportPhone } = useCity(cityId);
  const callPhone = usePhoneCall();
  return (
    <Button
      title={t('common.callSupport')}
      variant={variant}
      onPress={() => callPhone(supportPhone)}
    />
  );
}
