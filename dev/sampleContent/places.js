import { RESTAURANTS } from './businesses/restaurants.js';
import { SHOPS_AND_SERVICES } from './businesses/shopsAndServices.js';

// The businesses are invented. A photo is [subject, variant]; a review is [member, rating, text, photos].
const BUSINESSES = { ...RESTAURANTS, ...SHOPS_AND_SERVICES };

const OLDEST_PLACE_AGE_HOURS = 600;
const PLACE_INTERVAL_HOURS = 20;
const REVIEW_INTERVAL_HOURS = 41;

const uploadPhotos = (member, photos = []) =>
  Promise.all(photos.map(([subject, variant]) => member.uploadImage(subject, variant)));

/** Returns each place under its key in BUSINESSES. */
export default async function loadPlaces({ cityId, members, runHoursAgo }) {
  const addReview = async (placeId, [memberKey, rating, text, photos]) => {
    const author = members[memberKey];
    const mediaIds = await uploadPhotos(author, photos);
    await author.put(`/places/${placeId}/reviews/me`, { rating, text, mediaIds });
  };

  const addBusiness = async ({ place, photos, reviews }, ageHours) => {
    const createdPlace = await runHoursAgo(ageHours, async () => {
      const mediaIds = await uploadPhotos(members.foodie, photos);
      return members.foodie.post('/places', { ...place, cityId, mediaIds });
    });
    for (const [index, review] of reviews.entries()) {
      const reviewAgeHours = (reviews.length - index) * REVIEW_INTERVAL_HOURS;
      await runHoursAgo(reviewAgeHours, () => addReview(createdPlace.id, review));
    }
    return createdPlace;
  };

  const places = {};
  for (const [index, [key, business]] of Object.entries(BUSINESSES).entries()) {
    places[key] = await addBusiness(
      business,
      OLDEST_PLACE_AGE_HOURS - index * PLACE_INTERVAL_HOURS,
    );
  }
  return places;
}
