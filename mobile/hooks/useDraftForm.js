import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../utils/toast';
import { useUploads } from './useUploads';
import { useZodForm } from './useZodForm';

/**
 * A form with media that stays in `draft` while it differs from `baseValues` and `media`.
 * `saveFields(fields)` waits for the uploads, then calls `save(fields, mediaIds)` and `onSaved`.
 */
export const useDraftForm = ({
  schema,
  draft,
  baseValues,
  media,
  maxImageCount,
  save,
  onSaved,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialBaseValues] = useState(baseValues);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.initialValues !== null);
  const form = useZodForm(schema, { defaultValues: draft.initialValues?.fields ?? baseValues });
  const uploads = useUploads({ draftItems: draft.initialValues?.media, media, maxImageCount });

  const mutation = useMutation({
    mutationFn: (validFields) => uploads.submit((mediaIds) => save(validFields, mediaIds)),
    onSuccess: draft.clear,
    onError: form.showServerErrors,
  });

  const fields = useWatch({ control: form.control });
  // After a failed save, the draft holds the Idempotency-Key that the retry needs.
  const shouldKeepDraft =
    mutation.isError ||
    uploads.isDirty ||
    JSON.stringify(fields) !== JSON.stringify(initialBaseValues);
  const isSaving = mutation.isPending || mutation.isSuccess;

  useEffect(() => {
    if (isSaving) return;
    if (shouldKeepDraft) draft.save({ fields, media: uploads.draftItems });
    else draft.clear();
  }, [draft, fields, uploads.draftItems, shouldKeepDraft, isSaving]);

  useEffect(() => {
    if (!shouldKeepDraft || isSaving) return undefined;
    return navigation.addListener('beforeRemove', () => showToast(t('common.draft.saved')));
  }, [navigation, shouldKeepDraft, isSaving, t]);

  const discardDraft = () => {
    form.reset(initialBaseValues);
    uploads.clear();
    mutation.reset();
    setIsDraftRestored(false);
  };

  return {
    form,
    uploads,
    saveFields: (validFields) => mutation.mutate(validFields, { onSuccess: onSaved }),
    isSaving,
    error: mutation.error,
    clearError: mutation.reset,
    isDraftRestored: isDraftRestored && !isSaving,
    discardDraft,
  };
};
