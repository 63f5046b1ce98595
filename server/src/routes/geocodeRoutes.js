/** @type {import('./router.js').Route[]} */
export const geocodeRoutes = [];
