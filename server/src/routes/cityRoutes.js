import { listCities, updateCity } from '../controllers/cityController.js';
import {
  cityListSchema,
  cityParamsSchema,
  citySchema,
  cityUpdateSchema,
} from '../schemas/citySchemas.js';

/** @type {import('./router.js').Route[]} */
export const cityRoutes = [
  {
    method: 'get',
    path: '/cities',
    summary: 'List the cities',
    access: 'public',
    responses: { 200: cityListSchema },
    handler: listCities,
  },
  {
    method: 'patch',
    path: '/dispatch/cities/:id',
    summary: "Change a city's service area or support phone",
    access: 'dispatch',
    params: cityParamsSchema,
    body: cityUpdateSchema,
    responses: { 200: citySchema },
    errors: ['not_found'],
    handler: updateCity,
  },
];
