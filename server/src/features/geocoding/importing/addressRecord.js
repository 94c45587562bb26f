import { getNameKey } from '../../cities/nameKey.js';
import { getGridCell } from '../gridCells.js';
import { foldAddress } from '../parsing/addressText.js';
import { parseNumberRange } from '../parsing/houseNumber.js';
import { normalizeChome } from '../parsing/japaneseAddress.js';
import { getPostcodeKey } from '../parsing/postcode.js';
import { parseStreet, splitWords } from '../parsing/street.js';

const MAX_FIELD_LENGTH = 150;
const TEXT_FIELDS = ['number', 'street', 'city', 'district', 'postcode'];

const POSITION_STEPS_PER_DEGREE = 100_000;
const LOCALITY_STEPS_PER_DEGREE = 50;

const roundPosition = ({ lat, lng }, stepsPerDegree) => ({
  lat: Math.round(lat * stepsPerDegree) / stepsPerDegree,
  lng: Math.round(lng * stepsPerDegree) / stepsPerDegree,
});

// A coordinate has no thousands, so a comma can only be a decimal comma.
const parseCoordinate = (value) => {
  const text = String(value ?? '')
    .normalize('NFKC')
    .trim();
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
};

const findSkipReason = ({ lat, lng }, texts) => {
  if (Number.isNaN(lat) || Number.isNaN(lng)) return 'LON or LAT is not a number';
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return 'LON or LAT is out of range';
  if (lat === 0 && lng === 0) return 'LON and LAT are both 0';
  if (texts.some((text) => text.includes('\uFFFD'))) return 'the text is not UTF-8';
  if (texts.some((text) => text.length > MAX_FIELD_LENGTH)) {
    return `a field has more than ${MAX_FIELD_LENGTH} characters`;
  }
  return null;
};

const buildRows = (position, [numberText, streetText, cityName, districtName, postcodeText]) => {
  const street = parseStreet(splitWords(normalizeChome(foldAddress(streetText))));
  const code = getPostcodeKey(foldAddress(postcodeText)) || null;
  const hasStreet = street.name !== '';
  if (!hasStreet && !code) return { skipReason: 'STREET and POSTCODE are both empty' };
  const numberRange = parseNumberRange(foldAddress(numberText), position);
  if (!numberRange) return { skipReason: 'NUMBER is not a house number' };

  const gridCell = getGridCell(position);
  const cityKey = getNameKey(cityName) || null;
  const districtKey = getNameKey(districtName) || null;
  const address = {
    gridCell,
    streetName: street.name,
    streetType: street.type,
    streetDirection: street.direction,
    cityKey,
    districtKey,
    postcode: code,
    ...numberRange,
    ...position,
  };
  return {
    addresses: hasStreet ? [address] : [],
    postcodes: code ? [{ code, gridCell, isCentroid: !hasStreet, ...position }] : [],
    localities: [cityKey, districtKey]
      .filter(Boolean)
      .map((nameKey) => ({ nameKey, ...roundPosition(position, LOCALITY_STEPS_PER_DEGREE) })),
  };
};

/**
 * Converts a record with OpenAddresses fields in lower case to the rows of `{addresses, postcodes,
 * localities}`, or to `{skipReason}`. A record with a postcode and no street is that code's centre.
 */
export const convertAddressRecord = (record) => {
  const position = { lat: parseCoordinate(record.lat), lng: parseCoordinate(record.lon) };
  const texts = TEXT_FIELDS.map((field) => String(record[field] ?? ''));
  const skipReason = record.skipReason ?? findSkipReason(position, texts);
  if (skipReason) return { skipReason };
  return buildRows(roundPosition(position, POSITION_STEPS_PER_DEGREE), texts);
};
