import { eq, isNull, not, or, sql } from 'drizzle-orm';

import { articles } from '../../db/tables/articles.js';
import { events } from '../../db/tables/events.js';
import { places } from '../../db/tables/places.js';
import { posts } from '../../db/tables/posts.js';
import { selectArticleCards } from '../articles/articleQueries.js';
import { formatArticleCard } from '../articles/articleViews.js';
import { selectEventCards } from '../events/eventQueries.js';
import { formatEventCard } from '../events/eventViews.js';
import { selectPlaceCards } from '../places/placeListQueries.js';
import { formatPlaceCard } from '../places/placeViews.js';
import { selectPostCards } from '../posts/postQueries.js';
import { formatPostCard } from '../posts/postViews.js';
import { defineSearchQueries } from './searchQueries.js';

// How many of the newest documents a search reads to estimate how common its terms are.
const MAX_SAMPLE_SIZE = 2000;
// An article is long, and each one read must be decompressed.
const MAX_ARTICLE_SAMPLE_SIZE = 200;

// `isListed` excludes hidden rows, which the visibility filter still shows to their owner.
export const RESULT_TYPES = {
  post: {
    queries: defineSearchQueries({
      table: posts,
      isListed: eq(posts.status, 'visible'),
      selectCards: selectPostCards,
    }),
    formatCard: formatPostCard,
    titleFields: ['title'],
    maxSampleSize: MAX_SAMPLE_SIZE,
  },
  place: {
    queries: defineSearchQueries({
      table: places,
      isListed: eq(places.status, 'visible'),
      selectCards: selectPlaceCards,
    }),
    formatCard: formatPlaceCard,
    titleFields: ['nameZh', 'nameEn'],
    maxSampleSize: MAX_SAMPLE_SIZE,
  },
  event: {
    queries: defineSearchQueries({
      table: events,
      isListed: not(events.isHidden),
      selectCards: selectEventCards,
    }),
    formatCard: formatEventCard,
    titleFields: ['title'],
    maxSampleSize: MAX_SAMPLE_SIZE,
  },
  article: {
    queries: defineSearchQueries({
      table: articles,
      isListed: or(isNull(articles.cityId), eq(articles.cityId, sql.placeholder('cityId'))),
      selectCards: selectArticleCards,
    }),
    formatCard: formatArticleCard,
    titleFields: ['titleZh', 'titleZhHant', 'titleEn'],
    maxSampleSize: MAX_ARTICLE_SAMPLE_SIZE,
  },
};
