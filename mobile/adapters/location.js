import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_CACHED_POSITION_AGE_MS = 60_000;
const MAX_CACHED_POSITION_ERROR_METERS = 100;

const getPermissionStatus = async (shouldRequestPermission) => {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (status === 'granted' || !canAskAgain || !shouldRequestPermission) return status;
  return (await Location.requestForegroundPermissionsAsync()).status;
};

const readPosition = async () =>
  (await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_POSITION_AGE_MS,
    requiredAccuracy: MAX_CACHED_POSITION_ERROR_METERS,
  })) ??
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });

// expo-location has no timeout option, and indoors a fix may never arrive.
const readPositionWithTimeout = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const location = {
  async getCurrentPosition({ shouldRequestPermission }) {
    try {
      if (!(await Location.hasServicesEnabledAsync())) return { status: 'unavailable' };
      const status = await getPermissionStatus(shouldRequestPermission);
      if (status !== 'granted') return { status };
      const { coords } = await readPositionWithTimeout();
      return { status, lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
