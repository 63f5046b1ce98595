import { reverseGeocodePoint, searchAddresses } from '../controllers/geocodeController.js';
import {
  geocodedAddressListSchema,
  geocodedAddressSchema,
  geocodeQuerySchema,
  reverseGeocodeQuerySchema,
} from '../schemas/geocodeSchemas.js';

/** @type {import('./router.js').Route[]} */
export const geocodeRoutes = [
  {
    method: 'get',
    path: '/geocode',
    summary: 'Suggest addresses for typed text, best first',
    access: 'session',
    query: geocodeQuerySchema,
    responses: { 200: geocodedAddressListSchema },
    errors: ['not_found'],
    handler: searchAddresses,
  },
  {
    method: 'get',
    path: '/geocode/reverse',
    summary: 'Find the address of a point',
    access: 'session',
    query: reverseGeocodeQuerySchema,
    responses: { 200: geocodedAddressSchema },
    errors: ['not_found'],
    handler: reverseGeocodePoint,
  },
];
