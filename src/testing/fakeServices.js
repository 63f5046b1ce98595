import { View } from 'react-native';

/**
 * The map and the picker render as plain views, whose props a test reads and calls.
 * @param {string | null} token
 * @returns {import('../hooks/useServices').Services}
 */
export function createFakeServices(token) {
  return {
    apiUrl: 'https://api.example.test',
    tokenStorage: {
      loadToken: jest.fn(async () => token),
      saveToken: jest.fn(async () => {}),
      deleteToken: jest.fn(async () => {}),
    },
    pushService: {
      platform: 'ios',
      register: jest.fn(async () => null),
      getPermissionStatus: jest.fn(async () => 'undetermined'),
      onMessage: jest.fn(() => () => {}),
    },
    locationService: {
      getPermissionStatus: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'denied'),
      getCurrentPosition: jest.fn(async () => null),
    },
    shareService: { shareText: jest.fn(async () => {}) },
    linkService: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    MapView: (props) => <View testID="map" {...props} />,
  };
}
