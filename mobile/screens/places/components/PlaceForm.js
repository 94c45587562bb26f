import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../components/ChipGroup';
import DraftNotice from '../../../components/DraftNotice';
import FormScreen from '../../../components/FormScreen';
import FormTextField from '../../../components/FormTextField';
import AddressField from '../../../components/location/AddressField';
import MediaField from '../../../components/media/MediaField';
import { getCategoryOptions, getServiceLanguageOptions } from '../categories';
import { usePlaceForm } from '../hooks/usePlaceForm';
import DuplicateSheet from './DuplicateSheet';

const PlaceForm = ({ title, place, city, draft, onSaved }) => {
  const { t } = useTranslation();
  const placeForm = usePlaceForm({ place, city, draft, onSaved });
  const {
    form: { control },
    addressPin,
  } = placeForm;
  const category = useController({ control, name: 'category' });
  const serviceLanguages = useController({ control, name: 'serviceLanguages' });

  return (
    <FormScreen
      title={title}
      submitLabel={t(place ? 'common.save' : 'places.form.submit')}
      onSubmit={placeForm.submitForm}
      isSubmitting={placeForm.isSaving || addressPin.isResolving}
      error={placeForm.error}
    >
      {placeForm.isDraftRestored && <DraftNotice onDiscard={placeForm.discardDraft} />}
      <FormTextField
        control={control}
        name="nameZh"
        label={t('places.form.nameZh')}
        placeholder={t('places.form.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="nameEn"
        label={t('places.form.nameEn')}
        hint={t('places.form.nameHint')}
        autoCapitalize="words"
      />
      <ChipGroup
        label={t('places.category')}
        options={getCategoryOptions(t)}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
        isRequired
      />
      <AddressField
        addressPin={addressPin}
        label={t('places.form.address')}
        placeholder={t('places.form.addressPlaceholder')}
      />
      <MediaField uploads={placeForm.uploads} label={t('places.photos')} isOptional />
      <ChipGroup
        label={t('places.serviceIn')}
        options={getServiceLanguageOptions(t)}
        value={serviceLanguages.field.value}
        onChange={serviceLanguages.field.onChange}
        isMultiple
        isOptional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('places.form.phone')}
        inputMode="tel"
        isOptional
      />
      <FormTextField
        control={control}
        name="website"
        label={t('places.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
      <DuplicateSheet
        candidates={placeForm.duplicates}
        onClose={placeForm.clearError}
        onAddAnyway={placeForm.submitAsDistinct}
      />
    </FormScreen>
  );
};

export default PlaceForm;
