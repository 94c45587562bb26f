import { createPostSchema } from '@guzhi/contract/posts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUploads } from '../../../hooks/useUploads';
import { useZodForm } from '../../../hooks/useZodForm';
import { showToast } from '../../../utils/toast';
import { mergeTags, parseTags } from '../parseTags';
import { useSavePost } from './usePostMutations';

const postFormSchema = createPostSchema.pick({ title: true, body: true, tags: true });

const toFormValues = (post, initialTitle = '') => ({
  title: post?.title ?? initialTitle,
  body: post?.body ?? '',
  tags: post?.tags ?? [],
  tagText: '',
});

/** The form of a new post, or of `post`. Every change is kept in `draft` until it is saved. */
export const usePostForm = ({ post, initialTitle, cityId, draft, onSaved }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [baseValues] = useState(() => toFormValues(post, initialTitle));
  const form = useZodForm(postFormSchema, {
    defaultValues: draft.initialValues?.fields ?? baseValues,
  });
  const uploads = useUploads({ draftItems: draft.initialValues?.media, media: post?.media });
  const mutation = useSavePost({ id: post?.id, cityId, draft, uploads });

  const fields = useWatch({ control: form.control });
  const hasChanges = uploads.isDirty || JSON.stringify(fields) !== JSON.stringify(baseValues);
  const isSaving = mutation.isPending || mutation.isSuccess;

  useEffect(() => {
    if (isSaving) return;
    if (hasChanges) draft.save({ fields, media: uploads.draftItems });
    else draft.clear();
  }, [draft, fields, uploads.draftItems, hasChanges, isSaving]);

  useEffect(() => {
    if (!hasChanges || isSaving) return undefined;
    return navigation.addListener('beforeRemove', () => showToast(t('common.draft.saved')));
  }, [navigation, hasChanges, isSaving, t]);

  const savePost = form.handleSubmit((validFields) =>
    mutation.mutate(validFields, { onSuccess: onSaved, onError: form.showServerErrors }),
  );

  const submit = () => {
    // A tag that was typed but not confirmed still counts.
    form.setValue('tags', mergeTags(fields.tags, parseTags(fields.tagText)));
    form.setValue('tagText', '');
    savePost();
  };

  const discardChanges = () => {
    form.reset(baseValues);
    uploads.clear();
  };

  return { form, uploads, submit, discardChanges, isSaving, error: mutation.error };
};
