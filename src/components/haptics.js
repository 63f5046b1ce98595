import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects these calls; feedback is optional.
const ignoreError = () => {};

/** @returns {void} */
export function playSelectionHaptic() {
  selectionAsync().catch(ignoreError);
}

/** @returns {void} */
export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

/** @returns {void} */
export function playErrorHaptic() {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
