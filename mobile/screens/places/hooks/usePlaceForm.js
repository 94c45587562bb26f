import { createPlaceSchema, hasPlaceName } from '@guzhi/contract/places';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPinValues, useAddressPin } from '../../../hooks/useAddressPin';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { createPlace, updatePlace } from '../../../services/placesApi';
import { storeSavedPlace } from './placeCache';

const toFormValues = (place, city) => ({
  cityId: city.id,
  nameZh: place?.nameZh ?? '',
  nameEn: place?.nameEn ?? '',
  category: place?.category ?? null,
  address: place?.address ?? '',
  ...getPinValues(place, 'address'),
  serviceLanguages: place?.serviceLanguages ?? [],
  phone: place?.phone ?? '',
  website: place?.website ?? '',
});

/** The form of a new place in `city`, or of `place`. */
export const usePlaceForm = ({ place, city, draft, onSaved }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const sendPlace = (body) =>
    place
      ? updatePlace(place.id, body)
      : draft.submit({
          create: (config) => createPlace(body, config),
          update: (createdPlace) => updatePlace(createdPlace.id, body),
        });

  const savePlace = async (fields, mediaIds) => {
    const savedPlace = await sendPlace({ ...fields, mediaIds });
    storeSavedPlace(queryClient, savedPlace);
    return savedPlace;
  };

  const { form, saveFields, error, ...draftForm } = useDraftForm({
    schema: createPlaceSchema,
    draft,
    baseValues: toFormValues(place, city),
    media: place?.photos,
    save: savePlace,
    onSaved,
  });
  const addressPin = useAddressPin({ form, name: 'address', city });
  const isPossibleDuplicate = error?.code === 'possible_duplicate';

  // zod skips the rule that spans both names while another field is invalid.
  const reportMissingName = () => {
    if (hasPlaceName(form.getValues())) return;
    form.setError('nameZh', { message: t('errors.fields.required') });
  };

  const submitForm = async () => {
    if (await addressPin.resolvePin()) await form.handleSubmit(saveFields, reportMissingName)();
  };

  return {
    ...draftForm,
    form,
    addressPin,
    submitForm,
    submitAsDistinct: form.handleSubmit((fields) =>
      saveFields({ ...fields, skipDuplicateCheck: true }),
    ),
    duplicates: isPossibleDuplicate ? error.details.candidates : [],
    error: isPossibleDuplicate ? null : error,
  };
};
