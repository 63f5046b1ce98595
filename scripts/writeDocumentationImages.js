// Writes the images of the README and the docs from the output of `npm run screenshots`.
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment.js';
import { writeScreenshotSheet } from './screenshotSheet.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs', 'images');

await writeScreenshotSheet({
  fileNames: [
    'light/home-discount.png',
    'light/cargo-recommendation.png',
    'dark/active-order-en-route.png',
    'light/order-details-completed.png',
  ],
  columnCount: 4,
  layout: 'phones',
  deviceScaleFactor: 1.25,
  outputPath: path.join(OUTPUT_DIRECTORY, 'overview.png'),
});

await writeScreenshotSheet({
  fileNames: [
    'english/sign-in-phone.png',
    'english/address-search-results.png',
    'english/cargo-recommendation.png',
    'english/home-priced.png',
    'english/active-order-en-route.png',
    'english/orders-list.png',
    'english/order-details-completed.png',
    'english/tariffs-loaded.png',
    'english/invite-credits.png',
    'english/profile-view.png',
  ],
  columnCount: 5,
  layout: 'phones',
  deviceScaleFactor: 1,
  outputPath: path.join(OUTPUT_DIRECTORY, 'screens.png'),
});
