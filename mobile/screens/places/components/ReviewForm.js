import { MAX_LENGTH, MIN_REVIEW_LENGTH } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import DraftNotice from '../../../components/DraftNotice';
import FormScreen from '../../../components/FormScreen';
import FormTextField from '../../../components/FormTextField';
import MediaField from '../../../components/media/MediaField';
import { usePlace } from '../hooks/usePlace';
import { useReviewForm } from '../hooks/useReviewForm';
import PlaceRow from './PlaceRow';
import RatingField from './RatingField';

const ReviewForm = ({ title, placeId, review, draft, onSaved }) => {
  const { t } = useTranslation();
  const { data: place } = usePlace(placeId);
  const { form, uploads, saveFields, isSaving, error, isDraftRestored, discardDraft } =
    useReviewForm({ placeId, review, draft, onSaved });

  return (
    <FormScreen
      title={title}
      submitLabel={t(review ? 'common.save' : 'places.reviews.publish')}
      onSubmit={form.handleSubmit(saveFields)}
      isSubmitting={isSaving}
      error={error}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      {place && <PlaceRow place={place} />}
      <RatingField control={form.control} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('places.reviews.textLabel')}
        placeholder={t('places.reviews.textPlaceholder')}
        hint={t('places.reviews.textHint', { limit: MIN_REVIEW_LENGTH })}
        maxGraphemeCount={MAX_LENGTH.review}
        readOnly={isSaving}
        multiline
        minHeight={140}
      />
      <MediaField uploads={uploads} label={t('places.photos')} isOptional />
    </FormScreen>
  );
};

export default ReviewForm;
