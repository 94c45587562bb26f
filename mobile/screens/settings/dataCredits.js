/** `key` names the description under `settings.about.credits`. */
export const DATA_CREDITS = [
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'mapbox', name: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
];
