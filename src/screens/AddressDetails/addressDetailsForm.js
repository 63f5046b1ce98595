import * as z from 'zod/mini';

import { formatPhone, parsePhoneInput } from '../../domain/phoneNumber';

/** @import { AddressDetails, Config } from '../../api/schema' */

/**
 * @param {AddressDetails} [details]
 * @returns {Record<string, string>} The form's values, in which a missing detail is empty text.
 */
export function createFormValues(details = {}) {
  return {
    entrance: details.entrance ?? '',
    floor: details.floor ?? '',
    apartment: details.apartment ?? '',
    lift: details.lift ?? '',
    contactName: details.contactName ?? '',
    contactPhone: details.contactPhoneE164 ? formatPhone(details.contactPhoneE164) : '',
  };
}

/**
 * @param {Record<string, string>} formValues
 * @returns {AddressDetails} Only the details that are filled in.
 */
export function createAddressDetails({ contactPhone, ...formValues }) {
  const details = { ...formValues, contactPhoneE164: parsePhoneInput(contactPhone) };
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value));
}

/**
 * @param {Config} config
 * @param {import('i18next').TFunction} t
 * @returns {z.ZodMiniType}
 */
export function createFormSchema(config, t) {
  const createTextSchema = (max) =>
    z.string().check(z.trim(), z.maxLength(max, t('common.tooLong', { max })));
  const isEmptyOrValidPhone = (text) =>
    ['', '+7'].includes(text.trim()) || parsePhoneInput(text) !== null;

  return z.object({
    entrance: createTextSchema(config.maxAddressDetailLength),
    floor: createTextSchema(config.maxAddressDetailLength),
    apartment: createTextSchema(config.maxAddressDetailLength),
    lift: z.string(),
    contactName: createTextSchema(config.maxNameLength),
    contactPhone: z.string().check(z.refine(isEmptyOrValidPhone, t('common.invalidPhone'))),
  });
}
