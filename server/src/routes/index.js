import { cityRoutes } from './cityRoutes.js';
import { geocodeRoutes } from './geocodeRoutes.js';
import { systemRoutes } from './systemRoutes.js';

export const apiRoutes = [...systemRoutes, ...cityRoutes, ...geocodeRoutes];
