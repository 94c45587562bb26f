import { MAX_LENGTH } from '@guzhi/contract/limits';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DraftNotice from '../../../components/DraftNotice';
import FormScreen from '../../../components/FormScreen';
import FormTextField from '../../../components/FormTextField';
import MediaField from '../../../components/media/MediaField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import PlacePickerField from '../../places/components/PlacePickerField';
import { usePostForm } from '../hooks/usePostForm';
import TagField from './TagField';

const PostForm = ({ title, post, initialTitle, draft, onSaved }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const user = useCurrentUser();
  const city = post?.city ?? user.city;
  const { form, uploads, submitForm, isDraftRestored, discardDraft, isSaving, error } = usePostForm(
    {
      post,
      initialTitle,
      cityId: city.id,
      draft,
      onSaved,
    },
  );

  return (
    <FormScreen
      title={title}
      submitLabel={t(post ? 'common.save' : 'forum.compose.publish')}
      onSubmit={submitForm}
      isSubmitting={isSaving}
      error={error}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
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
      <Controller
        control={form.control}
        name="place"
        render={({ field }) => (
          <PlacePickerField
            cityId={city.id}
            place={field.value}
            onChange={field.onChange}
            label={t('forum.compose.locationLabel')}
            placeholder={t('forum.compose.locationPlaceholder', { city: getLocalizedName(city) })}
          />
        )}
      />
    </FormScreen>
  );
};

export default PostForm;
