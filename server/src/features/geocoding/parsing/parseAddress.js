import { foldAddress, normalizeHouseNumber, removeUnits } from './addressText.js';
import { HOUSE_NUMBER_SOURCE, listHouseNumbers, NO_HOUSE_NUMBER } from './houseNumber.js';
import { listJapaneseInterpretations } from './japaneseAddress.js';
import { extractPostcode } from './postcode.js';
import { parseStreet, splitWords } from './street.js';
import { isStreetSuffix, STREET_TYPES } from './streetWords.js';

const MAX_STREET_WORD_COUNT = 8;
const MAX_INTERPRETATION_COUNT = 16;

/** Elsewhere the number can also follow a street without a type word, as in Kantstraße 12. */
const NUMBER_FIRST_COUNTRIES = ['AU', 'CA', 'FR', 'GB', 'IE', 'MY', 'NZ', 'SG', 'US'];

const HOUSE_NUMBER = new RegExp(String.raw`\b(${HOUSE_NUMBER_SOURCE})\b号?`);

// A comma, or the end of the city's name in 多伦多Spadina Ave.
const SEGMENT_SEPARATOR = /,|(?<=\p{Script=Han}) ?(?=[a-z])/u;

const splitSegments = (text) =>
  text
    .split(SEGMENT_SEPARATOR)
    .map(splitWords)
    .filter((words) => words.length > 0);

const hasStreetType = (words) => words.some((word) => STREET_TYPES.has(word));

// "Queen St" ends before "Toronto", but perhaps not before "West".
const isClearEnd = (street, nextWord) =>
  !nextWord || (street.type !== '' && !isStreetSuffix(nextWord));

// People omit commas, so the street can end after any word. The longest street comes first.
const listStreetEnds = ([words = [], ...laterSegments]) =>
  words
    .slice(0, MAX_STREET_WORD_COUNT)
    .map((_, index) => {
      const street = parseStreet(words.slice(0, index + 1));
      const trailingSegments = [words.slice(index + 1), ...laterSegments];
      return { street, trailingSegments, hasClearEnd: isClearEnd(street, words[index + 1]) };
    })
    .reverse();

/** Splits the text around the first number of each comma-separated segment. */
const listNumberSplits = (text) =>
  [...text.matchAll(/[^,]+/g)].flatMap((segment) => {
    const match = segment[0].match(HOUSE_NUMBER);
    if (!match) return [];
    const startIndex = segment.index + match.index;
    const [wordsBefore, wordsAfter] = [
      segment[0].slice(0, match.index),
      segment[0].slice(match.index + match[0].length),
    ].map(splitWords);
    return {
      numberText: match[1],
      isAfterStreet: hasStreetType(wordsBefore) && wordsAfter.length === 0,
      before: splitSegments(text.slice(0, startIndex)),
      after: splitSegments(text.slice(startIndex + match[0].length)),
    };
  });

const interpretNumberSplit = ({ numberText, isAfterStreet, before, after }, city) => {
  const houseNumbers = listHouseNumbers(numberText, city);
  const numberFirst = listStreetEnds(after).map((streetEnd) => ({
    ...streetEnd,
    houseNumbers,
    leadingSegments: before,
  }));
  const canFollowStreet = isAfterStreet || !NUMBER_FIRST_COUNTRIES.includes(city.countryCode);
  if (before.length === 0 || !canFollowStreet) return numberFirst;

  const streetFirst = {
    street: parseStreet(before.at(-1)),
    houseNumbers,
    leadingSegments: before.slice(0, -1),
    trailingSegments: after,
    hasClearEnd: true,
  };
  return [streetFirst, ...numberFirst];
};

const interpretWithoutNumber = (segments) => {
  const streetIndex = Math.max(0, segments.findIndex(hasStreetType));
  return listStreetEnds(segments.slice(streetIndex)).map((streetEnd) => ({
    ...streetEnd,
    houseNumbers: [NO_HOUSE_NUMBER],
    leadingSegments: segments.slice(0, streetIndex),
  }));
};

const listInterpretations = (text, city) => {
  if (city.countryCode === 'JP') return listJapaneseInterpretations(text);

  const splits = listNumberSplits(text);
  if (splits.length === 0) return interpretWithoutNumber(splitSegments(text));

  // In "99 Ranch, 140 Valley Blvd", the house number is the one before a street type.
  const split = splits.find(({ after }) => hasStreetType(after[0] ?? [])) ?? splits[0];
  return interpretNumberSplit(split, city);
};

/**
 * Returns the postcode's `codes` and the `interpretations` of the rest, the likeliest first. The
 * data decides between them. Each has a `street`, its possible `houseNumbers`, and the remaining
 * words as `leadingSegments` and `trailingSegments`.
 */
export const parseAddress = (address, city) => {
  const normalizedAddress = removeUnits(normalizeHouseNumber(foldAddress(address)));
  const { text, codes } = extractPostcode(normalizedAddress, city.countryCode);
  const interpretations = listInterpretations(text, city).slice(0, MAX_INTERPRETATION_COUNT);
  return { codes, interpretations };
};
