import { Share } from 'react-native';

/**
 * @typedef {object} ShareService
 * @property {(message: string) => Promise<void>} shareText Opens the system share sheet.
 */

/** @type {ShareService} */
export const shareService = {
  async shareText(message) {
    await Share.share({ message });
  },
};
