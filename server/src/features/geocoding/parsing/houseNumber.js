const MAX_RANGE_SPAN = 100;
const MAX_SHORT_RANGE_SPAN = 6;
const MAX_CANADIAN_RANGE_SPAN = 10;

// In Queens and Hawaii, 136-20 is one house number, also written 13620.
const HYPHENATED_NUMBER_AREAS = [
  { minLat: 40.45, maxLat: 40.95, minLng: -74.05, maxLng: -73.65 },
  { minLat: 18, maxLat: 23, minLng: -161, maxLng: -154 },
];
const HYPHENATED_NUMBER = /^\d{1,3} ?- ?\d{1,4}(?!\d)/;

const NUMBER_PART = String.raw`(\d{1,6})(?:-?([a-z])| ?(bis|ter|(?<= )[13]\/[24]))?`;

/** The source of a pattern for `280`, `108a`, `4300-c`, `12 1/2`, `238-246` and `91/92`. */
export const HOUSE_NUMBER_SOURCE = String.raw`${NUMBER_PART}(?: ?([-/]) ?${NUMBER_PART})?`;

const HOUSE_NUMBER = new RegExp(`^${HOUSE_NUMBER_SOURCE}$`);

export const NO_HOUSE_NUMBER = { value: 0, suffix: '' };

const isHyphenatedNumber = (text, { lat, lng }) =>
  HYPHENATED_NUMBER.test(text) &&
  HYPHENATED_NUMBER_AREAS.some(
    (area) => lat > area.minLat && lat < area.maxLat && lng > area.minLng && lng < area.maxLng,
  );

const buildNumber = ([digits, letter, fraction]) => ({
  value: Number(digits),
  suffix: letter ?? fraction ?? '',
});

const splitHouseNumber = (text) => {
  const match = text.match(HOUSE_NUMBER);
  if (!match) return null;
  const [firstPart, separator, secondPart] = [match.slice(1, 4), match[4], match.slice(5)];
  if (!separator) return { first: buildNumber(firstPart) };

  const [first, second] = [buildNumber(firstPart), buildNumber(secondPart)];
  const [firstDigits, secondDigits] = [firstPart[0], secondPart[0]];
  const joined = { ...second, value: Number(firstDigits + secondDigits) };
  // 6308-10 is short for 6308-6310.
  const rangeEnd = Number(firstDigits.slice(0, -secondDigits.length) + secondDigits);
  return { first, separator, second, joined, rangeEnd };
};

const isRange = ({ first, rangeEnd }, maxSpan = MAX_RANGE_SPAN) =>
  rangeEnd >= first.value && rangeEnd <= first.value + maxSpan;

/** The house numbers that a typed number can mean near `city`, the likeliest first. */
export const listHouseNumbers = (text, city) => {
  const parts = splitHouseNumber(text);
  const { first, separator, second, joined } = parts;
  if (!separator) return [first];

  // The unit comes first in the Canadian 5-280, but 5418-20 can also be a range.
  if (city.countryCode === 'CA') {
    return isRange(parts, MAX_CANADIAN_RANGE_SPAN) ? [second, first] : [second];
  }

  const numbers = isRange(parts) ? [first, second] : [second, first];
  if (!isHyphenatedNumber(text, city)) return numbers;
  const isShortRange = parts.rangeEnd === second.value && isRange(parts, MAX_SHORT_RANGE_SPAN);
  return isShortRange ? [...numbers, joined] : [joined, ...numbers];
};

const buildRange = (first, lastNumber = first.value) => ({
  firstNumber: first.value,
  lastNumber,
  numberSuffix: first.suffix,
});

/** Parses the folded NUMBER of an imported row. Returns null when it is not a house number. */
export const parseNumberRange = (text, position) => {
  if (text === '') return buildRange(NO_HOUSE_NUMBER);
  const parts = splitHouseNumber(text.replace(/ (?=[a-z]$)/, ''));
  if (!parts) return null;
  if (isHyphenatedNumber(text, position)) return buildRange(parts.joined);
  if (parts.separator && !isRange(parts)) return null;
  return buildRange(parts.first, parts.rangeEnd);
};
