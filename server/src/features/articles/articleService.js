import { findMissingFields } from '@guzhi/contract/articles';

import { runTransaction } from '../../db/transaction.js';
import { ApiError, createInputError, createNotFoundError } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import { createOnce } from '../idempotency/createOnce.js';
import { deleteTargetMedia } from '../media/mediaAttachments.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { syncArticleMedia } from './articleMedia.js';
import {
  deleteArticleRow,
  insertArticle,
  lockArticleRow,
  updateArticleRow,
} from './articleQueries.js';
import { buildDerivedColumns } from './articleText.js';
import { getArticle } from './articleViews.js';

const lockArticle = async (db, articleId) => {
  const article = await lockArticleRow(db, articleId);
  if (!article) throw createNotFoundError('article', articleId);
  return article;
};

const checkCompleteness = (article) => {
  const fieldErrors = findMissingFields(article).map((name) => [name, { code: 'required' }]);
  if (fieldErrors.length > 0) throw createInputError(Object.fromEntries(fieldErrors));
};

const saveArticle = async (tx, viewer, storedArticle, changes) => {
  const changedArticle = { ...storedArticle, ...changes };
  const isPublished = changedArticle.status === 'published';
  if (isPublished) checkCompleteness(changedArticle);
  if (changes.cityId) await requireCity(tx.db, changes.cityId);

  const now = tx.clock.now();
  const article = await updateArticleRow(tx.db, storedArticle.id, {
    ...changes,
    ...buildDerivedColumns(changes),
    version: storedArticle.version + 1,
    updatedAt: now,
    // The first date stays, so that a corrected article does not return to the top of the list.
    publishedAt: storedArticle.publishedAt ?? (isPublished ? now : null),
  });
  await syncArticleMedia(tx, viewer, article);
  await indexContent(tx.db, 'article', article.id);
};

export const createArticle = async (context, viewer, input, idempotencyKey) => {
  const request = { userId: viewer.id, resourceType: 'article', idempotencyKey };
  const articleId = await createOnce(context, request, async (tx, id) => {
    const emptyArticle = await insertArticle(tx.db, { id, createdAt: tx.clock.now() });
    await saveArticle(tx, viewer, emptyArticle, input);
  });
  return getArticle(context, viewer, articleId);
};

export const updateArticle = async (context, viewer, articleId, { version, ...changes }) => {
  const isSaved = await runTransaction(context, async (tx) => {
    const storedArticle = await lockArticle(tx.db, articleId);
    if (version !== undefined && version !== storedArticle.version) return false;
    await saveArticle(tx, viewer, storedArticle, changes);
    return true;
  });

  const article = await getArticle(context, viewer, articleId);
  if (isSaved) return article;
  const message = `version (${version}) must equal the stored version (${article.version})`;
  throw new ApiError('edit_conflict', message, { extraBody: { article } });
};

export const deleteDraft = (context, articleId) =>
  runTransaction(context, async (tx) => {
    const { status } = await lockArticle(tx.db, articleId);
    if (status !== 'draft') throw new ApiError('edit_conflict', `status (${status}) must be draft`);
    await deleteTargetMedia(tx, { type: 'article', id: articleId });
    await deleteArticleRow(tx.db, articleId);
  });
