export const ZOOM_LEVELS = { city: 11, neighbourhood: 13, street: 15 };
