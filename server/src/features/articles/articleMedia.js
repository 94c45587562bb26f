import { MAX_ARTICLE_MEDIA_COUNT, MAX_BODY_IMAGE_COUNT } from '@guzhi/contract/articles';
import { findNodes, parseMarkdown } from '@guzhi/contract/markdown';

import { createInputError } from '../../http/ApiError.js';
import { attachMedia } from '../media/mediaAttachments.js';
import { selectArticleMediaIds } from './articleQueries.js';

export const listImageIds = (nodes) =>
  findNodes(nodes, 'image')
    .map((image) => image.mediaId)
    .filter(Boolean);

const readBodyImageIds = (article, fieldName) => {
  const imageIds = listImageIds(parseMarkdown(article[fieldName]));
  if (imageIds.length > MAX_BODY_IMAGE_COUNT) {
    throw createInputError({
      [fieldName]: { code: 'too_many_images', limit: MAX_BODY_IMAGE_COUNT },
    });
  }
  return imageIds;
};

/**
 * Attaches the cover, then the bodies' images. A draft also retains the images that it no longer
 * names, because an autosave can fall between a cut and a paste.
 */
export const syncArticleMedia = async (tx, viewer, article) => {
  const mediaIds = new Set([
    ...(article.coverId ? [article.coverId] : []),
    ...readBodyImageIds(article, 'bodyZh'),
    ...readBodyImageIds(article, 'bodyEn'),
    ...(article.status === 'draft' ? await selectArticleMediaIds(tx.db, article.id) : []),
  ]);
  const target = { type: 'article', id: article.id };
  await attachMedia(tx, viewer, target, [...mediaIds].slice(0, MAX_ARTICLE_MEDIA_COUNT));
};
