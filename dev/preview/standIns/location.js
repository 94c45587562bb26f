const POSITION_TIMEOUT_MS = 10_000;

const readPosition = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', lat: coords.latitude, lng: coords.longitude }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: Infinity },
    );
  });

export const location = {
  async getCurrentPosition({ shouldRequestPermission }) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'prompt' && !shouldRequestPermission) return { status: 'undetermined' };
    return readPosition();
  },
};
