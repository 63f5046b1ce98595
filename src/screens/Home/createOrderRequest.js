import { getCargoLines } from '../../domain/cargoCatalog';
import { getScheduledTime } from '../../domain/schedule';
import { i18n } from '../../i18n';

/** @import { City, OrderRequest } from '../../api/schema' */

/**
 * @param {import('../../stores/draftStore').Draft} draft
 * @param {City} city
 * @returns {Omit<OrderRequest, 'expectedEstimateRub'>}
 */
export function createOrderRequest(draft, city) {
  return {
    cityId: city.id,
    pickup: draft.pickup,
    dropoffs: draft.dropoffs,
    vehicleClass: draft.vehicleClass,
    moverCount: draft.moverCount,
    mode: draft.mode,
    scheduledAt: getScheduledTime(draft, city.timezone)?.toISOString(),
    comment: draft.comment.trim(),
    cargoItems: getCargoLines(draft.cargoCounts).map(({ item, count }) => ({
      itemId: item.id,
      // Dispatch and the crew read Russian, whatever the customer's language.
      name: i18n.t(`cargo.items.${item.id}`, { lng: 'ru' }),
      count,
    })),
  };
}
