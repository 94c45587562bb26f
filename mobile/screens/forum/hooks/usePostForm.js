import { createPostSchema, postSchema } from '@guzhi/contract/posts';

import { useDraftForm } from '../../../hooks/useDraftForm';
import { mergeTags, parseTags } from '../parseTags';
import { useSavePost } from './usePostMutations';

const postFormSchema = createPostSchema
  .pick({ title: true, body: true, tags: true })
  .extend({ place: postSchema.shape.place });

const toFormValues = (post, initialTitle = '') => ({
  title: post?.title ?? initialTitle,
  body: post?.body ?? '',
  tags: post?.tags ?? [],
  tagText: '',
  place: post?.place ?? null,
});

/** The form of a new post, or of `post`. */
export const usePostForm = ({ post, initialTitle, cityId, draft, onSaved }) => {
  const savePost = useSavePost({ id: post?.id, cityId, draft });
  const { saveFields, ...draftForm } = useDraftForm({
    schema: postFormSchema,
    draft,
    baseValues: toFormValues(post, initialTitle),
    media: post?.media,
    save: ({ place, ...fields }, mediaIds) =>
      savePost({ ...fields, mediaIds, placeId: place?.id ?? null }),
    onSaved,
  });
  const { getValues, setValue, handleSubmit } = draftForm.form;

  const submitForm = () => {
    // A tag that was typed but not confirmed still counts.
    setValue('tags', mergeTags(getValues('tags'), parseTags(getValues('tagText'))));
    setValue('tagText', '');
    return handleSubmit(saveFields)();
  };

  return { ...draftForm, submitForm };
};
