import { ApiError } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import {
  findCityKeys,
  findPlaceByAddress,
  findPostcode,
  listLocalityPoints,
} from './geocodingQueries.js';
import { getCityBoundingBox } from './gridCells.js';
import { findAddress } from './matching/findAddress.js';
import { listLocalityKeys, readLocalityHints } from './matching/localityHints.js';
import { findSearchArea } from './matching/searchArea.js';
import { getAddressKey } from './parsing/addressKey.js';
import { parseAddress } from './parsing/parseAddress.js';

const requireCityWithKeys = async (db, cityId) => {
  const city = await requireCity(db, cityId);
  return { ...city, ...(await findCityKeys(db, city)) };
};

/** A search is one interpretation of the address, with all that says where it can lie. */
const buildSearches = async (db, { city, codes, postcode }, interpretations) => {
  const points = await listLocalityPoints(db, city, listLocalityKeys(interpretations, city));
  const searches = interpretations
    .map((interpretation) => {
      const hints = readLocalityHints(interpretation, city, points);
      return { city, codes, postcode, interpretation, hints };
    })
    .filter((search) => search.hints);
  return Promise.all(
    searches.map(async (search) => ({ ...search, boundingBox: await findSearchArea(db, search) })),
  );
};

const formatResult = ({ lat, lng }, geocodeId, precision) => ({ lat, lng, geocodeId, precision });

/** Tries the sources from the most to the least precise. It never returns the city centre. */
export const geocodeAddress = async ({ db }, { address, cityId }) => {
  const city = await requireCityWithKeys(db, cityId);
  const { codes, interpretations } = parseAddress(address, city);
  const postcode = await findPostcode(db, city, codes);
  const searches = await buildSearches(db, { city, codes, postcode }, interpretations);

  const match = await findAddress(db, searches);
  if (match?.isCertain) return formatResult(match, `address:${match.id}`, 'address');

  // A member set this pin, so the next member confirms it.
  const place = await findPlaceByAddress(db, {
    cityId,
    addressKey: getAddressKey(address, city),
    boundingBox: searches.at(-1)?.boundingBox ?? getCityBoundingBox(city),
  });
  if (place) return formatResult(place, `place:${place.id}`, 'street');

  if (match && !postcode?.isPrecise) return formatResult(match, `street:${match.id}`, 'street');
  if (postcode) return formatResult(postcode, `postcode:${postcode.code}`, 'postcode');
  throw new ApiError('address_not_found', `address has no match near city ${cityId}`);
};
