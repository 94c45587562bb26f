// The pickers run in UTC, so the phone's zone and its daylight-saving gaps never shift a value.
export const PICKER_TIME_ZONE = 'UTC';

export const parseWallClockTime = (text) => (text ? new Date(`${text}:00Z`) : undefined);

export const formatWallClockTime = (date) => date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
