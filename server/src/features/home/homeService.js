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
  const [city, articlePage, postPage, placePage, eventPage] = await Promise.all([
    findCity(context.db, cityId),
    listArticles(context, viewer, { cityId, limit: 1 }),
    listPosts(context, viewer, { cityId, limit: POST_COUNT }),
    listPlaces(context, viewer, { cityId, sort: 'rating', limit: PLACE_COUNT }),
    listEvents(context, viewer, { cityId, limit: EVENT_COUNT }),
  ]);
  if (!city) throw createNotFoundError('city', cityId);
  return {
    article: articlePage.items[0] ?? null,
    posts: postPage.items,
    topPlaces: placePage.items,
    events: eventPage.items,
  };
};
