import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useWriteAccess } from '../../../../hooks/useWriteAccess';
import { isClientError } from '../../../../services/ApiError';
import { findChangedFields } from '../articleFields';

const AUTOSAVE_DELAY_MS = 1500;
const RETRY_DELAY_MS = 5000;

/**
 * Keeps unsaved input on the device, and sends a draft to the server after each pause in typing.
 * A published article is never sent by itself. Returns `empty`, `saved`, `saving` or `onDevice`.
 */
export const useAutosave = ({ values, draftState }, saving) => {
  const { article, draft, conflict, saveMutation, deleteMutation } = saving;
  const { mutate, variables: lastAttempt, error, isPending } = saveMutation;
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess();
  const hasChanges = findChangedFields(article, values).length > 0;
  const isDeleting = deleteMutation.isPending || deleteMutation.isSuccess;

  useEffect(() => {
    if (!draft.isLoaded || isDeleting) return;
    if (hasChanges) draft.save({ ...draftState, article });
    else draft.clear();
  }, [draft, draftState, article, hasChanges, isDeleting]);

  const isAttempted = lastAttempt?.values === values && lastAttempt.version === article.version;
  const isRetry = isAttempted && error !== null && !isClientError(error);
  const isAllowed = article.status === 'draft' && canWrite && !conflict && !isDeleting;
  const isDue = isAllowed && hasChanges && !isPending && (!isAttempted || isRetry);

  useEffect(() => {
    if (!isDue) return undefined;
    const sendValues = () => mutate({ values, version: article.version });
    const timer = setTimeout(sendValues, isRetry ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, isRetry, values, article.version, mutate]);

  const isPublishing = isPending && lastAttempt.status === 'published';
  const shouldSaveOnLeave = isAllowed && hasChanges && !isPublishing;

  useEffect(() => {
    if (!shouldSaveOnLeave) return undefined;
    return navigation.addListener('beforeRemove', () => mutate({}));
  }, [shouldSaveOnLeave, mutate, navigation]);

  if (!hasChanges) return article.id ? 'saved' : 'empty';
  return isPending || (isDue && !isRetry) ? 'saving' : 'onDevice';
};
