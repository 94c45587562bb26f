import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DraftNotice from '../../../components/DraftNotice';
import Field from '../../../components/Field';
import FormScreen from '../../../components/FormScreen';
import FormTextField from '../../../components/FormTextField';
import MediaField from '../../../components/media/MediaField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePostForm } from '../hooks/usePostForm';
import PostLocation from './PostLocation';
import TagField from './TagField';

const PostForm = ({ title, post, initialTitle, draft, onSaved }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const city = post?.city ?? user.city;
  const [isDraftRestored, setIsDraftRestored] = useState(draft.initialValues !== null);
  const { form, uploads, submit, discardChanges, isSaving, error } = usePostForm({
    post,
    initialTitle,
    cityId: city.id,
    draft,
    onSaved,
  });

  const discardDraft = () => {
    discardChanges();
    setIsDraftRestored(false);
  };

  return (
    <FormScreen
      title={title}
      submitLabel={t(post ? 'common.save' : 'forum.compose.publish')}
      onSubmit={submit}
      isSubmitting={isSaving}
      error={error}
    >
      {isDraftRestored && !isSaving && <DraftNotice onDiscard={discardDraft} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('forum.compose.titleLabel')}
        placeholder={t('forum.compose.titlePlaceholder')}
        maxGraphemeCount={MAX_LENGTH.title}
        readOnly={isSaving}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
        isOptional
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('forum.compose.bodyLabel')}
        placeholder={t('forum.compose.bodyPlaceholder')}
        maxGraphemeCount={MAX_LENGTH.postBody}
        readOnly={isSaving}
        multiline
        minHeight={140}
      />
      <MediaField uploads={uploads} label={t('forum.compose.mediaLabel')} allowsVideo isOptional />
      <TagField form={form} cityId={city.id} readOnly={isSaving} />
      <Field label={t('forum.compose.locationLabel')}>
        <PostLocation city={city} place={post?.place} />
      </Field>
    </FormScreen>
  );
};

export default PostForm;
