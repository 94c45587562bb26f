import { pinyin } from 'pinyin-pro';

import { getNameKey } from './nameKey.js';

const COUNTRY_NAME_FORMATS = [
  new Intl.DisplayNames('en', { type: 'region' }),
  new Intl.DisplayNames('en', { type: 'region', style: 'short' }),
  new Intl.DisplayNames('zh-Hans', { type: 'region' }),
  new Intl.DisplayNames('zh-Hant', { type: 'region' }),
];
const COUNTRY_ALIASES = { US: ['USA'] };

// pinyin-pro gives the everyday reading of these characters, but place names use another.
const PLACE_NAME_READINGS = { 都: 'du', 柏: 'bo', 什: 'shi', 的: 'di' };

const listUniqueKeys = (names) => [...new Set(names.map(getNameKey))].filter(Boolean);

const listPinyinSpellings = (name) =>
  [name, name.replace(/./gu, (character) => PLACE_NAME_READINGS[character] ?? character)].map(
    (text) => pinyin(text, { toneType: 'none', v: true }),
  );

const listSpellings = (name) =>
  /\p{Script=Han}/u.test(name)
    ? [name, ...listPinyinSpellings(name)]
    : [name, name.replace(/^St\. /, 'Saint '), name.replace(/^Saint\b/, 'St')];

// British Columbia is also BC.
const listRegionNames = (region) => {
  const words = region.split(' ');
  return words.length > 1 ? [region, words.map((word) => word[0]).join('')] : [region];
};

const listCountryNames = (countryCode) => [
  ...COUNTRY_NAME_FORMATS.map((format) => format.of(countryCode)),
  ...(COUNTRY_ALIASES[countryCode] ?? []),
];

// English puts the region after the city (London, Ontario) and Chinese before it (加拿大伦敦).
const listQualifiedKeys = ({ nameEn, nameZh }, regionKeys) =>
  listUniqueKeys([nameEn, nameZh]).flatMap((nameKey) =>
    regionKeys.flatMap((regionKey) => [nameKey + regionKey, regionKey + nameKey]),
  );

/** Returns the search columns of a city. Only the loader imports this, as pinyin-pro is large. */
export const buildCityKeys = (city, { cityAliases, regionAliases }) => {
  const nameKeys = listUniqueKeys(
    [city.nameEn, city.nameZh, ...cityAliases].flatMap(listSpellings).concat(city.nameZhHant),
  );
  const region = city.region ?? '';
  const countryNames = listCountryNames(city.countryCode);
  const regionKeys = listUniqueKeys([
    ...listRegionNames(region),
    city.regionZh ?? '',
    ...regionAliases,
    ...countryNames,
  ]);
  const fullNameKeys = listUniqueKeys([city.nameEn + region + countryNames[0], `${city.nameZh}市`]);
  const searchText = [...nameKeys, ...listQualifiedKeys(city, regionKeys), ...fullNameKeys].join(
    ' ',
  );
  return { nameKeys, regionKeys, searchText };
};
