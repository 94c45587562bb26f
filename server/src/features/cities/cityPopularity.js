// Both tables are model-labelled estimates of where Chinese people abroad live and study.

/** The first page of the city picker, in order. */
const FEATURED_CITIES = [
  'Toronto, CA',
  'Vancouver, CA',
  'New York, US',
  'Los Angeles, US',
  'San Francisco, US',
  'London, GB',
  'Sydney, AU',
  'Melbourne, AU',
  'Singapore, SG',
  'Tokyo, JP',
  'Auckland, NZ',
  'Seattle, US',
  'Boston, US',
  'Paris, FR',
  'Kuala Lumpur, MY',
  'Seoul, KR',
  'Montreal, CA',
  'Chicago, US',
  'Osaka, JP',
  'Bangkok, TH',
];

const COUNTRY_WEIGHTS = [
  { weight: 20, countryCodes: ['AU', 'CA', 'GB', 'MY', 'NZ', 'SG'] },
  { weight: 15, countryCodes: ['US'] },
  { weight: 5, countryCodes: ['CH', 'DE', 'ES', 'FR', 'IE', 'IT', 'JP', 'KR', 'NL', 'SE', 'TH'] },
];

const getFeaturedIndex = ({ nameEn, countryCode }) => {
  const index = FEATURED_CITIES.indexOf(`${nameEn}, ${countryCode}`);
  return index === -1 ? FEATURED_CITIES.length : index;
};

const getWeightedPopulation = ({ population, countryCode }) => {
  const group = COUNTRY_WEIGHTS.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return population * (group?.weight ?? 1);
};

/** Adds `popularityRank`: featured cities first, then by population weighted by country. */
export const rankCities = (cityRows) =>
  cityRows
    .toSorted(
      (left, right) =>
        getFeaturedIndex(left) - getFeaturedIndex(right) ||
        getWeightedPopulation(right) - getWeightedPopulation(left),
    )
    .map((city, index) => ({ ...city, popularityRank: index + 1 }));
