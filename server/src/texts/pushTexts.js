const TEXTS_BY_LOCALE = {
  ru: {
    titlePrefix: 'Заказ № ',
    searching: 'Ищем бригаду для вашего заказа.',
    crew_withdrawal: 'Бригада не сможет приехать. Уже ищем замену.',
    assigned: 'Бригада назначена. Следите за ней на карте.',
    en_route: 'Бригада выехала к вам.',
    arrived: 'Машина на месте. Встречайте бригаду.',
    in_progress: 'Бригада приступила к работе.',
    completed: 'Заказ выполнен. Сумма к оплате — в приложении.',
    cancelled: 'Диспетчер отменил заказ. Платить ничего не нужно.',
    no_crew: 'Свободных машин нет. Повторите поиск или закажите ко времени.',
  },
  en: {
    titlePrefix: 'Order #',
    searching: 'We are looking for your crew.',
    crew_withdrawal: 'Your crew cannot come. We are looking for another.',
    assigned: 'Your crew is assigned. Follow it on the map.',
    en_route: 'Your crew is on the way.',
    arrived: 'The van has arrived. Please meet your crew.',
    in_progress: 'Your crew has started work.',
    completed: 'Your order is complete. The amount to pay is in the app.',
    cancelled: 'The dispatcher cancelled your order. There is nothing to pay.',
    no_crew: 'No crew is available. Retry, or schedule the order for later.',
  },
};

/**
 * @param {'ru' | 'en'} locale
 * @param {{ orderNumber: number, status: string, cause: string }} statusChange
 * @returns {{ title: string, body: string }}
 */
export function formatStatusPush(locale, { orderNumber, status, cause }) {
  const texts = TEXTS_BY_LOCALE[locale];
  return {
    title: `${texts.titlePrefix}${orderNumber}`,
    body: cause === 'crew_withdrawal' ? texts.crew_withdrawal : texts[status],
  };
}
