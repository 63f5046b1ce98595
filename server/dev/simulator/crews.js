const DRIVER_NAMES = ['Рустам', 'Алексей', 'Марат', 'Дмитрий', 'Николай', 'Айрат', 'Виктор'];
const MOVER_NAMES = ['Ильдар', 'Сергей', 'Тимур', 'Павел', 'Артём', 'Руслан', 'Иван', 'Олег'];
const PLATES = ['А 482 ВК', 'М 317 ОР', 'К 905 ТЕ', 'Е 264 НХ', 'Т 738 АС'];
const VEHICLE_MODELS = {
  small: ['Lada Largus', 'Citroën Berlingo'],
  medium: ['ГАЗ Соболь', 'Ford Transit'],
  large: ['ГАЗель Next', 'ГАЗель Бизнес'],
};

// The sample road network is Kazan's, so cities without a code here use Kazan's too.
const REGION_CODES = { moscow: '799', 'saint-petersburg': '198', kazan: '116' };

const FIRST_CREW_ID_PREFIX = 'sample';
const REPLACEMENT_CREW_ID_PREFIX = 'replacement';

/**
 * Registers a sample crew and assigns it. Each order gets its own workers, so none is ever busy.
 * @param {import('../apiClient.js').ApiClient} dispatchApi
 * @param {object} order
 * @returns {Promise<object>} The assigned order.
 */
export async function assignSampleCrew(dispatchApi, order) {
  const isReplacement = 'assigned' in order.statusTimes;
  const idPrefix = isReplacement ? REPLACEMENT_CREW_ID_PREFIX : FIRST_CREW_ID_PREFIX;
  const workers = buildWorkers(order, isReplacement ? order.orderNumber + 3 : order.orderNumber);

  const workerIds = workers.map((_, index) => `${idPrefix}-${order.orderNumber}-${index}`);
  await Promise.all(
    workerIds.map((id, index) => dispatchApi.put(`/dispatch/workers/${id}`, workers[index])),
  );
  return dispatchApi.put(`/dispatch/orders/${order.id}/crew`, { workerIds });
}

/**
 * @param {object} order
 * @returns {boolean} False without a crew, and for the crew that replaced a withdrawn one.
 */
export function hasFirstCrew(order) {
  return order.crew.some((member) => member.id.startsWith(FIRST_CREW_ID_PREFIX));
}

function buildWorkers({ cityId, vehicleClass, moverCount }, variantIndex) {
  const regionCode = REGION_CODES[cityId] ?? REGION_CODES.kazan;
  const driver = {
    role: 'driver',
    displayName: selectItem(DRIVER_NAMES, variantIndex),
    vetted: true,
    vehiclePlate: `${selectItem(PLATES, variantIndex)} ${regionCode}`,
    vehicleModel: selectItem(VEHICLE_MODELS[vehicleClass], variantIndex),
    phoneE164: '+79000000100',
  };
  const movers = Array.from({ length: moverCount }, (_, moverIndex) => ({
    role: 'mover',
    displayName: selectItem(MOVER_NAMES, variantIndex + moverIndex),
    vetted: true,
  }));
  return [driver, ...movers];
}

function selectItem(items, index) {
  return items[index % items.length];
}
