import { createNotFoundError } from '../../http/ApiError.js';
import { listArticles } from '../articles/articleViews.js';
import { findCity } from '../cities/cityQueries.js';
import { listEvents } from '../events/eventViews.js';
import { listPlaces } from '../places/placeViews.js';
import { listPosts } from '../posts/postViews.js';

const POST_COUNT = 5;
const PLACE_COUNT = 6;
const EVENT_COUNT = 6;

export const getHome = async (context, viewer, cityId) => {
  const [articlePage, postPage, placePage, eventPage] = await Promise.all([
    listArticles(context, viewer, { cityId, limit: 1 }),
    listPosts(context, viewer, { cityId, limit: POST_COUNT }),
    listPlaces(context, viewer, { cityId, sort: 'rating', limit: PLACE_COUNT }),
    listEvents(context, viewer, { cityId, limit: EVENT_COUNT }),
  ]);
  // A post proves that its city exists, which saves most requests a query.
  const isKnownCity = postPage.items.length > 0 || (await findCity(context.db, cityId));
  if (!isKnownCity) throw createNotFoundError('city', cityId);
  return {
    article: articlePage.items[0] ?? null,
    posts: postPage.items,
    topPlaces: placePage.items,
    events: eventPage.items,
  };
};
