import { getNameKey } from '../../cities/nameKey.js';

const MAX_NAME_WORD_COUNT = 4;

// Region codes (ON, NSW) and the remains of a unit (C200) say nothing about a locality.
const IGNORED_WORD = /^[a-z]{1,3}$|\d/;
// Published files sometimes have a state code in CITY.
const STATE_CODE = /^[a-z]{1,2}$/;

/** The keys of the names that `words` can start with, the longest first. */
const listLeadingNames = (words) =>
  words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map((_, index) => ({ key: words.slice(0, index + 1).join(''), wordCount: index + 1 }))
    .reverse();

/** The keys of every run of words in `segments`. */
export const listPhraseKeys = (segments) =>
  segments
    .flatMap((words) => words.flatMap((_, index) => listLeadingNames(words.slice(index))))
    .map(({ key }) => key);

/** The keys to look up as localities. The city's own name and region narrow nothing. */
export const listLocalityKeys = (interpretations, city) => {
  const keys = listPhraseKeys(interpretations.flatMap(({ trailingSegments }) => trailingSegments));
  const excludedKeys = [getNameKey(city.nameEn), ...city.regionKeys];
  return [...new Set(keys)].filter((key) => !excludedKeys.includes(key) && !STATE_CODE.test(key));
};

// The longest name wins, so that "North Melbourne" is not read as Melbourne.
const splitNames = (words, knownKeys) => {
  if (words.length === 0) return [];
  const names = listLeadingNames(words);
  const { key, wordCount } = names.find((name) => knownKeys.has(name.key)) ?? names.at(-1);
  return [key, ...splitNames(words.slice(wordCount), knownKeys)];
};

/**
 * Classifies the words after the street. Returns null when the street has no clear end and no
 * known name follows it: "Victoria" is not the street in "Victoria Park Ave".
 */
export const readLocalityHints = ({ trailingSegments, hasClearEnd }, city, localityPoints) => {
  const cityKeys = [...city.nameKeys, ...city.regionKeys];
  const knownKeys = new Set([...cityKeys, ...localityPoints.map((point) => point.nameKey)]);
  const keys = trailingSegments.flatMap((words) => splitNames(words, knownKeys));
  if (!hasClearEnd && !knownKeys.has(keys[0])) return null;

  // An address names the smallest locality first.
  const localityKey = keys.find((key) => localityPoints.some((point) => point.nameKey === key));
  return {
    localityKey,
    localityPoints: localityPoints.filter((point) => point.nameKey === localityKey),
    hasCityName: keys.some((key) => city.nameKeys.includes(key)),
    unknownWords: keys.filter((key) => !knownKeys.has(key) && !IGNORED_WORD.test(key)),
  };
};
