import { describeAddress } from '../../src/domain/address/geocodedAddress.js';
import { createApiClient } from '../apiClient.js';
import { createSampleAddresses } from '../sampleCity/index.js';
import { assignSampleCrew } from '../simulator/crews.js';
import { SAMPLE_CUSTOMERS, SAMPLE_ORDERS } from './sampleHistory.js';

const KAZAN_UTC_OFFSET = '+03:00';

/**
 * Creates the sample customers and their past orders through the HTTP API, with the clock set
 * back, so that every price, fee and credit comes from the server's own rules.
 * @param {import('../localServer.js').LocalServer} server
 * @param {import('../../src/domain/serviceArea.js').City} kazan
 * @returns {Promise<void>}
 */
export async function replaySampleHistory(server, kazan) {
  const customerApis = await signUpCustomers(server, kazan);
  const addresses = listAddresses(kazan);

  for (const sample of SAMPLE_ORDERS) {
    const customerApi = customerApis.get(sample.customerName);
    const [pickup, ...dropoffs] = sample.stops.map((stop) =>
      addresses.find((address) => address.text === stop),
    );
    server.clock.setTime(getPastTime(sample));
    const order = await customerApi.post('/orders', {
      ...sample.request,
      cityId: kazan.id,
      mode: 'now',
      pickup: { ...pickup, details: sample.pickupDetails },
      dropoffs,
    });
    await finishOrder({ ...server, customerApi }, order, sample.outcome);
  }
}

async function signUpCustomers({ url, clock, outbox }, city) {
  const publicApi = createApiClient(url);
  const customerApis = new Map();
  let referralCode;

  for (const { name, phoneE164, daysAgo } of SAMPLE_CUSTOMERS) {
    clock.setTime(getPastTime({ daysAgo, localTime: '12:00' }));
    await publicApi.post('/auth/code', { phoneE164 });
    const { code } = outbox.smsMessages.at(-1);
    const { token } = await publicApi.post('/auth/verify', { phoneE164, code });

    const customerApi = createApiClient(url, token);
    const customer = await customerApi.post('/customers', { name, cityId: city.id, referralCode });
    customerApis.set(name, customerApi);
    referralCode ??= customer.referralCode;
  }
  return customerApis;
}

async function finishOrder({ clock, customerApi, dispatchApi, processDeadlines }, order, outcome) {
  function postStatusAfter(minutes, change) {
    clock.advanceSeconds(minutes * 60);
    return dispatchApi.post(`/dispatch/orders/${order.id}/status`, change);
  }

  if (outcome.status === 'no_crew') {
    clock.setTime(new Date(order.searchDeadlineAt));
    await processDeadlines();
    return;
  }

  clock.advanceSeconds(120);
  await assignSampleCrew(dispatchApi, order);
  await postStatusAfter(2, { status: 'en_route' });
  if (outcome.status === 'cancelled') {
    clock.advanceSeconds(180);
    await customerApi.post(`/orders/${order.id}/cancel`, { reason: outcome.reason });
    return;
  }

  const billedHours = order.estimatedCost.billableHours + outcome.overtimeHours;
  await postStatusAfter(17, { status: 'arrived' });
  await postStatusAfter(5, { status: 'in_progress' });
  await postStatusAfter(billedHours * 60 - 8, { status: 'completed', billedHours });
  if (outcome.rating) await customerApi.put(`/orders/${order.id}/rating`, outcome.rating);
}

function listAddresses(city) {
  return createSampleAddresses(city).map((row) =>
    describeAddress(city, { ...row, name: row.street, label: row.house }),
  );
}

function getPastTime({ daysAgo, localTime }) {
  const day = new Date();
  day.setUTCDate(day.getUTCDate() - daysAgo);
  const [date] = day.toISOString().split('T');
  return new Date(`${date}T${localTime}${KAZAN_UTC_OFFSET}`);
}
