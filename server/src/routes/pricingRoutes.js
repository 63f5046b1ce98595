import {
  addTariffs,
  getRoute,
  listEstimates,
  listTariffs,
} from '../controllers/pricingController.js';
import {
  estimateListSchema,
  routeQuerySchema,
  routeSchema,
  tariffBatchSchema,
  tariffListSchema,
  tariffQuerySchema,
} from '../schemas/pricingSchemas.js';

/** @type {import('./router.js').Route[]} */
export const pricingRoutes = [
  {
    method: 'get',
    path: '/tariffs',
    summary: "List a city's tariffs in force",
    access: 'session',
    query: tariffQuerySchema,
    responses: { 200: tariffListSchema },
    errors: ['not_found'],
    handler: listTariffs,
  },
  {
    method: 'get',
    path: '/route',
    summary: 'Get the drive through the points',
    access: 'session',
    query: routeQuerySchema,
    responses: { 200: routeSchema },
    errors: ['address_outside_service_area', 'not_found'],
    handler: getRoute,
  },
  {
    method: 'get',
    path: '/estimates',
    summary: 'Price a trip for every vehicle class and mover count',
    access: 'customer',
    query: routeQuerySchema,
    responses: { 200: estimateListSchema },
    errors: [
      'address_outside_service_area',
      'dropoff_too_close',
      'not_found',
      'tariff_unavailable',
    ],
    handler: listEstimates,
  },
  {
    method: 'post',
    path: '/dispatch/tariffs',
    summary: 'Add tariff versions',
    access: 'dispatch',
    body: tariffBatchSchema,
    responses: { 201: tariffListSchema },
    errors: ['not_found'],
    handler: addTariffs,
  },
];
