const FOUR_DIGIT_COUNTRIES = ['AT', 'AU', 'BE', 'CH', 'DK', 'HU', 'NO', 'NZ', 'PH', 'ZA'];

// A full Canadian code is left out: its centre can be a kilometre from the building.
const PRECISE_POSTCODE_COUNTRIES = ['GB', 'IE', 'NL', 'SG'];

// Group 1 is the code of an area. Group 2, where it exists, narrows it to a few buildings.
const POSTCODE_PATTERNS = {
  CA: /\b([a-z]\d[a-z])(?:[ -]?(\d[a-z]\d))?\b/g,
  GB: /\b([a-z]{1,2}\d[a-z\d]?)(?: ?(\d[a-z]{2}))?\b/g,
  IE: /\b([a-z]\d[\dw])(?: ?([a-z][a-z\d]{3}))?\b/g,
  IN: /\b(\d{6})\b/g,
  JP: /\b(\d{3}-?\d{4})\b/g,
  NL: /\b(\d{4})(?: ?([a-z]{2}))?\b/g,
  SG: /\bs?(\d{2})(\d{4})(?:\/\d{6})*\b/g,
  US: /\b(\d{5})(?:-\d{4})?\b/g,
  ...Object.fromEntries(FOUR_DIGIT_COUNTRIES.map((countryCode) => [countryCode, /\b(\d{4})\b/g])),
};
const DEFAULT_PATTERN = /\b(\d{5})\b/g;

/** The stored form of a folded postcode. Leading zeros are dropped, as spreadsheets drop them. */
export const getPostcodeKey = (postcode) =>
  postcode
    .replace(/^(\d{5})-?\d{4}$/, '$1')
    .replace(/[^a-z\d]/g, '')
    .replace(/^0+/, '');

// In "16355 Laguna Canyon Road", the first number has the shape of a ZIP code.
const isHouseNumber = ({ 0: code, index, input }) =>
  /^\d{4,5}\b/.test(code) &&
  !/\d/.test(input.slice(0, index)) &&
  /\p{L}/u.test(input.slice(index + code.length));

const listCodes = ([, areaCode, buildingCode], countryCode) => {
  const area = { code: getPostcodeKey(areaCode), isPrecise: false };
  if (!buildingCode) return [area];
  const isPrecise = PRECISE_POSTCODE_COUNTRIES.includes(countryCode);
  return [{ code: getPostcodeKey(areaCode + buildingCode), isPrecise }, area];
};

/** Returns the text without its postcode, and that postcode's `codes`, the most precise first. */
export const extractPostcode = (text, countryCode) => {
  const matches = [...text.matchAll(POSTCODE_PATTERNS[countryCode] ?? DEFAULT_PATTERN)];
  const match = matches.findLast((candidate) => !isHouseNumber(candidate));
  if (!match) return { text, codes: [] };
  return {
    text: `${text.slice(0, match.index)},${text.slice(match.index + match[0].length)}`,
    codes: listCodes(match, countryCode),
  };
};
