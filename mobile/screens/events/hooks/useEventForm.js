import { createEventSchema } from '@guzhi/contract/events';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPinValues, useAddressPin } from '../../../hooks/useAddressPin';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { createEvent, updateEvent } from '../../../services/eventsApi';
import { copyMedia } from '../../../services/mediaApi';
import { getNextWeekTimes } from '../eventTimes';
import { cacheSavedEvent } from './eventCache';

const eventFormSchema = createEventSchema.omit({ cityId: true, coverId: true });

const toFormValues = (event) => ({
  title: event?.title ?? '',
  description: event?.description ?? '',
  startLocal: event?.startLocal ?? '',
  endLocal: event?.endLocal ?? '',
  venue: event?.venue ?? '',
  ...getPinValues(event, 'venue'),
  capacity: String(event?.capacity ?? ''),
});

/** `mode` is `create`, or `edit` or `copy` of `sourceEvent`. */
export const useEventForm = ({ mode, sourceEvent, city, draft, onSaved }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const sourceCover = sourceEvent?.cover;

  const publishEvent = async (fields) => {
    // An upload belongs to one event, so a copied event needs a copy of its cover.
    const isSourceCover = fields.coverId === sourceCover?.id;
    const coverId = isSourceCover ? (await copyMedia(sourceCover.id)).id : fields.coverId;
    return draft.submit({
      create: (config) => createEvent({ ...fields, coverId, cityId: city.id }, config),
      update: (createdEvent) => updateEvent(createdEvent.id, { ...fields, coverId }),
    });
  };

  const saveEvent = async (formFields, [coverId = null]) => {
    const fields = { ...formFields, coverId };
    const event = await (mode === 'edit'
      ? updateEvent(sourceEvent.id, fields)
      : publishEvent(fields));
    cacheSavedEvent(queryClient, event);
    return event;
  };

  const { form, saveFields, error, ...draftForm } = useDraftForm({
    schema: eventFormSchema,
    draft,
    baseValues: {
      ...toFormValues(sourceEvent),
      ...(mode === 'copy' && getNextWeekTimes(sourceEvent)),
    },
    media: sourceCover ? [sourceCover] : [],
    maxImageCount: 1,
    save: saveEvent,
    onSaved,
  });
  const addressPin = useAddressPin({ form, name: 'venue', city });

  const submitForm = async () => {
    if (await addressPin.resolvePin()) await form.handleSubmit(saveFields)();
  };

  const capacityError =
    error?.code === 'capacity_below_going_count'
      ? t('events.form.capacityBelowGoing', { goingCount: error.details.goingCount })
      : form.formState.errors.capacity?.message;

  return { ...draftForm, form, addressPin, submitForm, error, capacityError };
};
