import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CityPicker from '../../components/CityPicker';
import { useChangeCity } from '../../hooks/useChangeCity';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { formatCityName } from '../../i18n/format';
import SettingsRow from './SettingsRow';

/** The customer's city, and the picker that changes it. */
export default function CityRow() {
  const { t } = useTranslation();
  const city = useCurrentCity();
  const changeCity = useChangeCity();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon="location-outline"
        title={t('profile.city')}
        value={formatCityName(city)}
        onPress={() => setIsPickerVisible(true)}
      />
      <CityPicker
        isVisible={isPickerVisible}
        selectedCityId={city.id}
        onSelect={changeCity}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
