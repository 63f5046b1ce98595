import { authRoutes } from './authRoutes.js';
import { cityRoutes } from './cityRoutes.js';
import { customerRoutes } from './customerRoutes.js';
import { dispatchRoutes } from './dispatchRoutes.js';
import { geocodeRoutes } from './geocodeRoutes.js';
import { orderRoutes } from './orderRoutes.js';
import { pricingRoutes } from './pricingRoutes.js';
import { systemRoutes } from './systemRoutes.js';

export const apiRoutes = [
  ...orderRoutes,
  ...geocodeRoutes,
  ...pricingRoutes,
  ...authRoutes,
  ...customerRoutes,
  ...cityRoutes,
  ...dispatchRoutes,
  ...systemRoutes,
];
