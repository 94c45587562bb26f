import { createNotFoundError } from '../../http/ApiError.js';
import { findCity } from '../cities/cityQueries.js';
import { listPosts } from '../posts/postViews.js';

const POST_COUNT = 5;

export const getHome = async (context, viewer, cityId) => {
  const [city, postPage] = await Promise.all([
    findCity(context.db, cityId),
    listPosts(context, viewer, { cityId, limit: POST_COUNT }),
  ]);
  if (!city) throw createNotFoundError('city', cityId);
  return { posts: postPage.items };
};
