// The newer API opens this dialog only from a calendar object, which needs calendar permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const isPermissionRequired = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar = {
  async addEvent({ title, startAt, endAt, timeZone, location, notes }) {
    if (isPermissionRequired()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      title,
      // Android cannot parse a string with a UTC offset or without milliseconds.
      startDate: new Date(startAt),
      endDate: new Date(endAt),
      timeZone,
      location,
      notes,
    });
  },
};
