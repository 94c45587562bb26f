import { MAX_ARTICLE_MEDIA_COUNT, MAX_BODY_IMAGE_COUNT } from '@guzhi/contract/articles';
import { findNodes, parseMarkdown } from '@guzhi/contract/markdown';

import { createInputError } from '../../http/ApiError.js';
import { attachMedia, lockAvailableMedia } from '../media/mediaAttachments.js';
import { selectArticleMediaIds } from './articleQueries.js';

export const listImageIds = (nodes) =>
  findNodes(nodes, 'image')
    .map((image) => image.mediaId)
    .filter(Boolean);

const buildTarget = (article) => ({ type: 'article', id: article.id });

/** A draft skips an expired or foreign image, so that its text is still saved. */
const lockBodyImageIds = async (tx, viewer, article, fieldName) => {
  const imageIds = listImageIds(parseMarkdown(article[fieldName]));
  if (imageIds.length > MAX_BODY_IMAGE_COUNT) {
    throw createInputError({
      [fieldName]: { code: 'too_many_images', limit: MAX_BODY_IMAGE_COUNT },
    });
  }

  const rows = await lockAvailableMedia(tx, viewer, buildTarget(article), imageIds);
  const isAvailable = (imageId) => rows.some((row) => row.id === imageId);
  const unavailableIndex = imageIds.findIndex((imageId) => !isAvailable(imageId));
  if (unavailableIndex !== -1 && article.status === 'published') {
    throw createInputError({
      [fieldName]: { code: 'image_unavailable', position: unavailableIndex + 1 },
    });
  }
  return imageIds.filter(isAvailable);
};

/**
 * Attaches the cover, then the bodies' images. A draft also retains the images that it no longer
 * names, because an autosave can fall between a cut and a paste.
 */
export const syncArticleMedia = async (tx, viewer, article) => {
  const mediaIds = new Set([
    ...(article.coverId ? [article.coverId] : []),
    ...(await lockBodyImageIds(tx, viewer, article, 'bodyZh')),
    ...(await lockBodyImageIds(tx, viewer, article, 'bodyEn')),
    ...(article.status === 'draft' ? await selectArticleMediaIds(tx.db, article.id) : []),
  ]);
  const retainedIds = [...mediaIds].slice(0, MAX_ARTICLE_MEDIA_COUNT);
  await attachMedia(tx, viewer, buildTarget(article), retainedIds);
};
