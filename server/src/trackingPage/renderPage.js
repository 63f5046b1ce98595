import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { describeCrew } from '../domain/crew.js';
import { isActiveStatus, isCrewApproaching, ORDER_STATUSES } from '../domain/orderStatus.js';
import { MS_PER_MINUTE } from '../domain/time.js';
import { TRACKING_TEXTS } from '../texts/trackingTexts.js';

const MAX_LOCATION_AGE_MS = MS_PER_MINUTE;
const RUSSIAN_PLATE_PATTERN = /^(\p{L})\s*(\d{3})\s*(\p{L}{2})\s*(\d{2,3})$/u;

// Eta escapes every value that a template prints with <%= %>.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

function formatTitle(status, location, { texts, now }) {
  const isLocationFresh = location && now - new Date(location.recordedAt) <= MAX_LOCATION_AGE_MS;
  if (isCrewApproaching(status) && isLocationFresh && location.etaSeconds !== null) {
    return texts.formatEta(Math.max(1, Math.ceil(location.etaSeconds / 60)));
  }
  return texts.titles[status];
}

function formatSubtitle(
  { status, statusTimes, promisedArrivalAt },
  { texts, locale, timezone, now },
) {
  const formatTime = (time, dateOptions) =>
    new Date(time).toLocaleString(locale, {
      ...dateOptions,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone: timezone,
    });

  switch (status) {
    case 'created':
      return texts.formatSchedule(formatTime(promisedArrivalAt, { day: 'numeric', month: 'long' }));
    case 'arrived':
    case 'in_progress':
      return texts.formatArrival(formatTime(statusTimes.arrived));
    case 'completed':
      return texts.formatCompletion(formatTime(statusTimes.completed));
    case 'cancelled':
    case 'no_crew':
      return texts.notComing;
    default:
      return now > promisedArrivalAt
        ? texts.formatDelay(formatTime(promisedArrivalAt))
        : texts.formatPromise(formatTime(promisedArrivalAt));
  }
}

function listSteps(currentStatus, { texts }) {
  return Object.entries(texts.steps).map(([status, label]) => ({
    label,
    isReached: ORDER_STATUSES.indexOf(status) <= ORDER_STATUSES.indexOf(currentStatus),
    isCurrent: status === currentStatus,
  }));
}

function splitPlate(vehiclePlate) {
  const match = RUSSIAN_PLATE_PATTERN.exec(vehiclePlate);
  return match
    ? { number: match.slice(1, 4).join(' '), region: match[4] }
    : { number: vehiclePlate };
}

function summarizeCrew(crew, { texts, locale }) {
  const [driver, ...movers] = crew;
  const moverNames = new Intl.ListFormat(locale).format(movers.map((mover) => mover.displayName));
  return {
    driverName: driver.displayName,
    driverInitial: [...driver.displayName][0],
    vehicleModel: driver.vehicleModel,
    plate: driver.vehiclePlate && splitPlate(driver.vehiclePlate),
    moversText: movers.length > 0 ? texts.formatMovers(moverNames, movers.length) : texts.noMovers,
    isVetted: crew.every((worker) => worker.vetted),
  };
}

/**
 * Renders the tracking page. The template receives no phone, price, comment or address detail.
 * @param {import('../models/order.js').Order} order
 * @param {{ locale: 'ru' | 'en', timezone: string, now: Date }} options
 * @returns {string}
 */
export function renderOrderPage(order, { locale, timezone, now }) {
  const { status } = order;
  const texts = TRACKING_TEXTS[locale];
  const options = { texts, locale, timezone, now };
  const isAborted = status === 'cancelled' || status === 'no_crew';
  const crew = isAborted ? [] : describeCrew(order);

  return eta.render('order', {
    locale,
    texts,
    isAborted,
    isActive: isActiveStatus(status),
    orderLabel: texts.formatOrderNumber(order.orderNumber),
    vehicleClass: order.vehicleClass,
    title: formatTitle(status, crew[0]?.location, options),
    subtitle: formatSubtitle(order, options),
    steps: listSteps(status, options),
    crew: crew.length > 0 ? summarizeCrew(crew, options) : null,
    stopTexts: [order.pickup, ...order.dropoffs].map((stop) => stop.text),
  });
}

/**
 * @param {'ru' | 'en'} locale
 * @returns {string}
 */
export function renderExpiredPage(locale) {
  const texts = TRACKING_TEXTS[locale];
  return eta.render('expired', { locale, texts, title: texts.expiredTitle });
}
