import { getPlainText, parseMarkdown } from '@guzhi/contract/markdown';
import { and, eq, ne } from 'drizzle-orm';

import { articles } from '../../db/tables/articles.js';
import { events } from '../../db/tables/events.js';
import { places, reviews } from '../../db/tables/places.js';
import { posts, replies } from '../../db/tables/posts.js';
import { listNameSpellings } from './nameSpellings.js';

const POST_TARGET = { type: 'post', table: posts, timeColumn: posts.createdAt };
const PLACE_TARGET = { type: 'place', table: places, timeColumn: places.createdAt };

const createArticlePassage = (locale, body) => ({
  locale,
  text: getPlainText(parseMarkdown(body)),
});

/**
 * How each table's rows become documents. Keywords cause a match; passages also give the snippet.
 * A hidden target keeps its documents, because each search checks the target's own row.
 */
export const SOURCES = {
  post: {
    table: posts,
    target: POST_TARGET,
    isIndexed: ne(posts.status, 'deleted'),
    fields: { title: posts.title, body: posts.body, tags: posts.tags },
    listKeywords: (post) => [post.title, ...post.tags],
    listPassages: (post) => [{ text: post.body }],
  },
  reply: {
    table: replies,
    target: POST_TARGET,
    targetIdColumn: replies.postId,
    isIndexed: and(eq(replies.status, 'visible'), ne(posts.status, 'deleted')),
    fields: { authorId: replies.authorId, body: replies.body },
    listKeywords: () => [],
    listPassages: (reply) => [{ text: reply.body }],
  },
  place: {
    table: places,
    target: PLACE_TARGET,
    fields: { nameZh: places.nameZh, nameEn: places.nameEn, address: places.address },
    listKeywords: (place) =>
      [place.nameZh, place.nameEn].filter(Boolean).flatMap(listNameSpellings),
    listPassages: (place) => [{ text: place.address }],
  },
  review: {
    table: reviews,
    target: PLACE_TARGET,
    targetIdColumn: reviews.placeId,
    isIndexed: eq(reviews.status, 'visible'),
    fields: { authorId: reviews.authorId, text: reviews.text },
    listKeywords: () => [],
    listPassages: (review) => [{ text: review.text }],
  },
  event: {
    table: events,
    target: { type: 'event', table: events, timeColumn: events.startAt },
    fields: { title: events.title, description: events.description, venue: events.venue },
    listKeywords: (event) => [event.title],
    listPassages: (event) => [{ text: event.description }, { text: event.venue }],
  },
  article: {
    table: articles,
    target: { type: 'article', table: articles, timeColumn: articles.publishedAt },
    isIndexed: eq(articles.status, 'published'),
    fields: {
      titleZh: articles.titleZh,
      titleZhHant: articles.titleZhHant,
      titleEn: articles.titleEn,
      bodyZh: articles.bodyZh,
      bodyZhHant: articles.bodyZhHant,
      bodyEn: articles.bodyEn,
    },
    listKeywords: (article) => [article.titleZh, article.titleZhHant, article.titleEn],
    listPassages: (article) => [
      createArticlePassage('zh-Hans', article.bodyZh),
      createArticlePassage('zh-Hant', article.bodyZhHant),
      createArticlePassage('en', article.bodyEn),
    ],
  },
};
