import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isClientError } from '../../../../services/ApiError';
import { createArticle, deleteArticle, updateArticle } from '../../../../services/articlesApi';
import { showErrorToast, showToast } from '../../../../utils/toast';
import { cacheSavedArticle, evictDeletedArticle } from '../../hooks/articleCache';
import { compareVersions } from '../articleFields';
import { useArticleDraft } from './useArticleDraft';

const FIRST_VERSION = 1;
const HANDLED_ERROR_CODES = ['edit_conflict', 'not_found'];

/**
 * Sends the form to the server. `article` is the server's version that the form is based on.
 * `conflict` is set while a newer version awaits the editor's choice.
 */
export const useArticleSaving = (initialArticle, articleForm) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { form, coverUploads, getValues, setField, addImages } = articleForm;
  const [article, setArticle] = useState(initialArticle);
  const [conflict, setConflict] = useState(null);
  const { draft, rebaseDraft } = useArticleDraft(article, articleForm);

  // Requests in one scope run in sequence. A queued one starts before the next render, so it reads
  // the version from a ref.
  const scope = { id: useId() };
  const baseRef = useRef(initialArticle);
  const unconfirmedRef = useRef(undefined);

  const setBase = (serverArticle) => {
    rebaseDraft(serverArticle);
    baseRef.current = serverArticle;
    unconfirmedRef.current = undefined;
    setArticle(serverArticle);
    cacheSavedArticle(queryClient, serverArticle);
  };

  const createOnce = (body) =>
    draft.submit({
      create: (config) => createArticle(body, config),
      update: ({ id }) => updateArticle(id, { ...body, version: FIRST_VERSION }),
    });

  // The server deletes a draft's images with it, so only a cover picked since then still exists.
  const recreateDeletedDraft = async (body) => {
    const coverId = body.coverId === baseRef.current.cover?.id ? null : body.coverId;
    const newDraft = await createOnce({ ...body, coverId, status: 'draft' });
    setField('cover', newDraft.cover);
    setBase(newDraft);
    showToast(t('magazine.editor.recreated'), 'info');
  };

  const updateBase = async (body) => {
    const { id, version } = baseRef.current;
    try {
      return await updateArticle(id, { ...body, version });
    } catch (error) {
      if (error.code === 'not_found') await recreateDeletedDraft(body);
      // The request still fails, so that a recreated draft is not reported as published.
      throw error;
    }
  };

  const sendForm = async (status, [coverId = null]) => {
    const { city, ...texts } = form.getValues();
    const body = { ...texts, cityId: city?.id ?? null, coverId, status };
    try {
      return await (baseRef.current.id ? updateBase(body) : createOnce(body));
    } catch (error) {
      if (!isClientError(error)) {
        unconfirmedRef.current ??= { ...texts, city, cover: { id: coverId } };
      }
      throw error;
    }
  };

  const mergeVersion = ({ newer, incomingFields }, chosenValues = {}) => {
    incomingFields.forEach((name) => setField(name, newer[name]));
    Object.entries(chosenValues).forEach(([name, value]) => setField(name, value));
    addImages(newer.images);
    setBase(newer);
    setConflict(null);
  };

  const handleSaveError = (error) => {
    if (error.code !== 'edit_conflict') return form.showServerErrors(error);

    const newer = error.details.article;
    const versions = { base: baseRef.current, local: getValues(), newer };
    const comparison = {
      ...versions,
      ...compareVersions({ ...versions, unconfirmed: unconfirmedRef.current }),
    };
    if (comparison.conflictingFields.length > 0) return setConflict(comparison);
    mergeVersion(comparison);
    return showToast(t('magazine.conflict.merged'), 'info');
  };

  const saveMutation = useMutation({
    scope,
    mutationFn: ({ status }) => coverUploads.submit((coverIds) => sendForm(status, coverIds)),
    onSuccess: setBase,
    onError: handleSaveError,
  });

  const deleteMutation = useMutation({
    scope,
    mutationFn: () => deleteArticle(article.id),
    onSuccess: () => {
      draft.clear();
      evictDeletedArticle(queryClient, article.id);
    },
    onError: showErrorToast,
  });

  return {
    article,
    draft,
    conflict,
    resolveConflict: (chosenValues) => mergeVersion(conflict, chosenValues),
    saveMutation,
    saveError: HANDLED_ERROR_CODES.includes(saveMutation.error?.code) ? null : saveMutation.error,
    deleteMutation,
  };
};
