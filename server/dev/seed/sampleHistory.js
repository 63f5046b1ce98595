import { TEST_LOGINS } from '../settings.js';

/** The first customer invited the others. */
export const SAMPLE_CUSTOMERS = [
  { name: 'Алия', phoneE164: TEST_LOGINS[0].phoneE164, daysAgo: 62 },
  { name: 'Динара', phoneE164: '+79000000011', daysAgo: 30 },
  { name: 'Максим', phoneE164: '+79000000012', daysAgo: 12 },
  { name: 'Ольга', phoneE164: '+79000000013', daysAgo: 3 },
];

/**
 * Past orders in Kazan, oldest first. They leave the first customer with one used, one available
 * and one pending referral credit. A stop is the text of a sample address.
 */
export const SAMPLE_ORDERS = [
  {
    customerName: 'Алия',
    daysAgo: 61,
    localTime: '15:40',
    stops: ['улица Баумана, 19', 'проспект Победы, 141'],
    request: { vehicleClass: 'small', moverCount: 0, comment: 'Кресло и торшер из магазина' },
    outcome: { status: 'completed', overtimeHours: 0, rating: { starCount: 4 } },
  },
  {
    customerName: 'Алия',
    daysAgo: 42,
    localTime: '21:50',
    stops: ['проспект Победы, 141', 'Осиново, Озёрная улица, 18'],
    request: { vehicleClass: 'large', moverCount: 3 },
    outcome: { status: 'no_crew' },
  },
  {
    customerName: 'Алия',
    daysAgo: 41,
    localTime: '09:30',
    stops: ['проспект Победы, 141', 'Чистопольская улица, 33', 'Осиново, Озёрная улица, 18'],
    request: { vehicleClass: 'large', moverCount: 3, comment: 'Старая мебель на дачу' },
    outcome: { status: 'completed', overtimeHours: 0 },
  },
  {
    customerName: 'Алия',
    daysAgo: 26,
    localTime: '18:20',
    stops: ['улица Баумана, 44', 'улица Адоратского, 25'],
    request: { vehicleClass: 'medium', moverCount: 1 },
    outcome: { status: 'cancelled', reason: 'Изменились планы' },
  },
  {
    customerName: 'Динара',
    daysAgo: 23,
    localTime: '12:15',
    stops: ['улица Адоратского, 25', 'улица Баумана, 19'],
    request: { vehicleClass: 'small', moverCount: 1 },
    outcome: { status: 'completed', overtimeHours: 0 },
  },
  {
    customerName: 'Алия',
    daysAgo: 19,
    localTime: '10:00',
    stops: ['проспект Победы, 141', 'улица Пушкина, 52'],
    pickupDetails: { entrance: '2', floor: '7', apartment: '64', lift: 'freight' },
    request: {
      vehicleClass: 'medium',
      moverCount: 2,
      comment: 'Диван разобран, посуда в коробках',
      cargoItems: [
        { itemId: 'sofa', name: 'Диван', count: 1 },
        { itemId: 'washingMachine', name: 'Стиральная машина', count: 1 },
        { itemId: 'box', name: 'Коробка', count: 8 },
      ],
    },
    outcome: {
      status: 'completed',
      overtimeHours: 0.5,
      rating: { starCount: 5, comment: 'Приехали вовремя, всё довезли целым' },
    },
  },
  {
    customerName: 'Максим',
    daysAgo: 8,
    localTime: '17:05',
    stops: ['Чистопольская улица, 33', 'улица Баумана, 44'],
    request: { vehicleClass: 'medium', moverCount: 0 },
    outcome: { status: 'completed', overtimeHours: 0 },
  },
];
