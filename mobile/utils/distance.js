export const formatDistance = (meters, t) => {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return t('location.meters', { amount: roundedMeters });
  const kilometers = meters / 1000;
  return t('location.kilometers', { amount: kilometers.toFixed(kilometers < 10 ? 1 : 0) });
};

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
