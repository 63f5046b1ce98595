import {
  createCustomer,
  deleteCustomer,
  getCustomer,
  getReferrals,
  registerDevice,
  updateCustomer,
} from '../controllers/customerController.js';
import {
  customerCreationSchema,
  customerSchema,
  customerUpdateSchema,
  deviceSchema,
  referralsSchema,
} from '../schemas/customerSchemas.js';

/** @type {import('./router.js').Route[]} */
export const customerRoutes = [
  {
    method: 'post',
    path: '/customers',
    summary: "Create the profile of the session's phone number",
    access: 'session',
    body: customerCreationSchema,
    responses: { 201: customerSchema },
    errors: ['unknown_referral_code', 'own_referral_code', 'not_found', 'customer_exists'],
    handler: createCustomer,
  },
  {
    method: 'get',
    path: '/customers/me',
    summary: 'Get the profile',
    access: 'customer',
    responses: { 200: customerSchema },
    handler: getCustomer,
  },
  {
    method: 'patch',
    path: '/customers/me',
    summary: 'Change the name or the city',
    access: 'customer',
    body: customerUpdateSchema,
    responses: { 200: customerSchema },
    errors: ['not_found'],
    handler: updateCustomer,
  },
  {
    method: 'delete',
    path: '/customers/me',
    summary: 'Delete the account and anonymize its orders',
    access: 'customer',
    responses: { 204: null },
    errors: ['active_orders_exist'],
    handler: deleteCustomer,
  },
  {
    method: 'get',
    path: '/referrals',
    summary: 'Get the referral code and credits',
    access: 'customer',
    responses: { 200: referralsSchema },
    handler: getReferrals,
  },
  {
    method: 'post',
    path: '/devices',
    summary: "Register the session's push token",
    access: 'customer',
    body: deviceSchema,
    responses: { 204: null },
    handler: registerDevice,
  },
];
