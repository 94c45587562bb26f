import { getNameKey } from '../../cities/nameKey.js';
import { NO_HOUSE_NUMBER } from './houseNumber.js';
import { parseAddress } from './parseAddress.js';

/**
 * The key under which a place's address is found. It is the house number and street, so that every
 * spelling shares it, or the whole text when the address has no house number.
 */
export const getAddressKey = (address, city) => {
  const interpretations = parseAddress(address, city).interpretations.filter(
    ({ houseNumbers, hasClearEnd }) => hasClearEnd && houseNumbers[0] !== NO_HOUSE_NUMBER,
  );
  if (interpretations.length === 0) return getNameKey(address) || null;

  const { houseNumbers, street } =
    interpretations.find((interpretation) => interpretation.street.type) ?? interpretations[0];
  const [{ value, suffix }] = houseNumbers;
  return [value + suffix, street.name, street.type, street.direction].join(' ');
};
