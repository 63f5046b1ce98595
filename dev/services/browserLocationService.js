const POSITION_OPTIONS = { timeout: 5000, maximumAge: 60_000 };

export const browserLocationService = {
  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser has no separate permission request: it prompts when a position is first read.
  requestPermission() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        POSITION_OPTIONS,
      );
    });
  },

  getCurrentPosition() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
