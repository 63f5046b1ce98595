import { useNavigation } from '@react-navigation/native';

import { copyOrderToDraft, updateDraft } from '../stores/draftStore';
import { useChangeCity } from './useChangeCity';
import { useCurrentCity } from './useReferenceData';

/** @import { Order } from '../api/schema' */

/**
 * Returns a function that opens Home with an earlier order filled in, in that order's city.
 * With the `scheduled` mode, Home asks for the time.
 * @returns {(order: Order, mode?: Order['mode']) => void}
 */
export function useRepeatOrder() {
  const navigation = useNavigation();
  const currentCity = useCurrentCity();
  const changeCity = useChangeCity();

  return function repeatOrder(order, mode = 'now') {
    function openDraft() {
      copyOrderToDraft(order);
      updateDraft({ mode });
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }

    if (order.cityId === currentCity.id) openDraft();
    else changeCity(order.cityId, { onSuccess: openDraft });
  };
}
