/** `key` names the description under `settings.about.credits`. */
export const DATA_CREDITS = [
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'openAddresses', name: 'OpenAddresses', url: 'https://openaddresses.io' },
  { key: 'zipcodes', name: 'zipcodes', url: 'https://github.com/davglass/zipcodes' },
  {
    key: 'australianPostcodes',
    name: 'Matthew Proctor',
    url: 'https://www.matthewproctor.com/australian_postcodes',
  },
  { key: 'mapbox', name: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
];
