import { findMissingFields } from '@guzhi/contract/articles';
import { findNodes, parseMarkdown } from '@guzhi/contract/markdown';

import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { getLinkPreviews } from '../contentSummaries/linkPreviews.js';
import { formatMedia } from '../media/mediaViews.js';
import { listImageIds } from './articleMedia.js';
import {
  selectArticleDetail,
  selectDeskPage,
  selectMagazinePage,
  selectStatusCounts,
} from './articleQueries.js';

const MAX_PREVIEW_COUNT = 50;

export const formatArticleCard = (config, { coverId, firstMedia, ...article }) => {
  const cover = coverId && formatMedia(config, firstMedia);
  return { ...article, cover, coverUrl: cover?.url ?? null };
};

export const listArticles = async ({ db, config }, viewer, query) => {
  const page = await selectMagazinePage(db, { ...query, viewerId: viewer.id });
  return mapPage(page, (row) => formatArticleCard(config, row));
};

// An excerpt cannot stand for its body: one of only links, headings or images has none.
const formatDeskCard = (config, { hasBodyZh, hasBodyEn, ...row }) => ({
  ...formatArticleCard(config, row),
  missingFields: findMissingFields({ ...row, bodyZh: hasBodyZh, bodyEn: hasBodyEn }),
});

export const listDeskArticles = async ({ db, config }, viewer, query) => {
  const [page, countRows] = await Promise.all([
    selectDeskPage(db, { ...query, viewerId: viewer.id }),
    selectStatusCounts(db),
  ]);
  const counts = Object.fromEntries(countRows.map((row) => [row.status, row.articleCount]));
  return {
    ...mapPage(page, (row) => formatDeskCard(config, row)),
    counts: { draft: 0, published: 0, ...counts },
  };
};

/** A card's title is in the language of the body around it, whatever the viewer's setting. */
const getBodyPreviews = async (context, viewer, nodes, language) => {
  const urls = findNodes(nodes, 'link').map((link) => link.url);
  const reader = { ...viewer, language };
  const [previews] = await getLinkPreviews(context, reader, [urls.join(' ')], MAX_PREVIEW_COUNT);
  return previews.map((preview) => ({ ...preview, language }));
};

export const previewBody = async (context, viewer, { body, language }) => ({
  linkPreviews: await getBodyPreviews(context, viewer, parseMarkdown(body), language),
});

export const findArticle = async (context, viewer, articleId) => {
  const { db, config } = context;
  const [row] = await selectArticleDetail(db, { articleId, viewerId: viewer.id });
  if (!row) return null;

  const { mediaList, ...article } = row;
  const chineseNodes = parseMarkdown(article.bodyZh);
  const englishNodes = parseMarkdown(article.bodyEn);
  const imageIds = listImageIds([...chineseNodes, ...englishNodes]);
  const previewLists = await Promise.all([
    getBodyPreviews(context, viewer, chineseNodes, 'zh'),
    getBodyPreviews(context, viewer, englishNodes, 'en'),
  ]);
  return {
    ...formatArticleCard(config, article),
    images: mediaList
      .filter(({ id }) => imageIds.includes(id))
      .map((image) => formatMedia(config, image)),
    linkPreviews: previewLists.flat(),
  };
};

export const getArticle = async (context, viewer, articleId) => {
  const article = await findArticle(context, viewer, articleId);
  if (!article) throw createNotFoundError('article', articleId);
  return article;
};
