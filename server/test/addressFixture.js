import { storeAddressRecords } from '../src/features/geocoding/importing/storeAddressRecords.js';

const FIELDS = ['lat', 'lon', 'number', 'street', 'city', 'postcode', 'district'];

/** Invented positions, near the real streets. */
const ADDRESS_ROWS = {
  spadina280: [43.652, -79.398, '280', 'Spadina Ave', 'Toronto'],
  spadina300: [43.654, -79.398, '300', 'Spadina Ave', 'Toronto'],
  spadinaRoad280: [43.678, -79.408, '280', 'Spadina Rd', 'Toronto'],
  queenWest100: [43.6515, -79.383, '100', 'Queen St W', 'Toronto'],
  dundasWest1: [43.656, -79.381, '1', 'Dundas St W', 'Toronto'],
  stClair700: [43.682, -79.426, '700', 'St Clair Ave W', 'Toronto'],
  queensway40: [43.64, -79.45, '40', 'The Queensway', 'Toronto'],
  victoria90: [43.651, -79.377, '90', 'Victoria St', 'Toronto'],
  main10: [43.681, -79.299, '10', 'Main St', 'Toronto'],
  midland2: [43.706, -79.25, '2', 'Midland Ave', 'Toronto'],
  midland3200: [43.806, -79.288, '3200', 'Midland Ave', 'Toronto'],
  churchDowntown50: [43.65, -79.374, '50', 'Church St', 'Toronto'],
  churchWeston50: [43.705, -79.521, '50', 'Church St', 'Toronto'],
  highway5000: [43.866, -79.3, '5000', 'Highway 7 E', 'Markham'],
  vancouver1000: [49.258, -123.127, '1000', 'W 15TH AV', 'Vancouver', 'V6H 1A1'],
  roosevelt13620: [40.76, -73.829, '136-20', 'ROOSEVELT AVE', 'New York', '11354', 'Queens'],
  broadwayManhattan200: [40.71, -74.009, '200', 'BROADWAY', 'New York', '10038', 'Manhattan'],
  broadwayBrooklyn198: [40.709, -73.961, '198', 'BROADWAY', 'New York', '11211', 'Brooklyn'],
  laSalle12000: [41.675, -87.627, '12000-04', 'S LA SALLE ST', 'Chicago', '60628'],
  bourke106: [-37.812, 144.97, '106-112', 'BOURKE STREET', 'Melbourne', '3000'],
  errol20: [-37.804, 144.95, '20', 'ERROL STREET', 'North Melbourne', '3051'],
  georgeRedfern10: [-33.891, 151.202, '10', 'GEORGE STREET', 'Redfern', '2016'],
  georgeBurwood10: [-33.876, 151.106, '10', 'GEORGE STREET', 'Burwood', '2134'],
  kings12a: [51.491, -0.159, '12A', "KING'S ROAD", 'London', 'SW3 4AA'],
  londonPostcode: [51.512, -0.131, '', '', '', 'W1D 5AA'],
  angMoKio226: [1.367, 103.839, '226', 'ANG MO KIO AVENUE 1', 'Singapore', '560226'],
  choisy44: [48.822, 2.363, '44', 'AV DE CHOISY', 'Paris', '75013'],
  kant30: [52.506, 13.315, '30', 'Kantstraße', 'Berlin', '10623'],
  nishiIkebukuro1: [35.731, 139.709, '', '西池袋一丁目', '豊島区'],
};

export const getFixturePosition = (rowName) => {
  const [lat, lng] = ADDRESS_ROWS[rowName];
  return { lat, lng };
};

export const loadAddressFixture = ({ db }) =>
  storeAddressRecords(
    db,
    Object.values(ADDRESS_ROWS).map((values) =>
      Object.fromEntries(values.map((value, index) => [FIELDS[index], value])),
    ),
  );
