import { MAX_EVENT_CAPACITY, MAX_LENGTH } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import DraftNotice from '../../../components/DraftNotice';
import FormScreen from '../../../components/FormScreen';
import FormTextField from '../../../components/FormTextField';
import AddressField from '../../../components/location/AddressField';
import ImageField from '../../../components/media/ImageField';
import Notice from '../../../components/Notice';
import { useEventForm } from '../hooks/useEventForm';
import EventTimeFields from './EventTimeFields';

const EventForm = ({ title, mode, sourceEvent, city, draft, onSaved }) => {
  const { t } = useTranslation();
  const eventForm = useEventForm({ mode, sourceEvent, city, draft, onSaved });
  const { form, addressPin } = eventForm;
  const isEditing = mode === 'edit';

  return (
    <FormScreen
      title={title}
      submitLabel={t(isEditing ? 'common.save' : 'events.form.publish')}
      onSubmit={eventForm.submitForm}
      isSubmitting={eventForm.isSaving || addressPin.isResolving}
      error={eventForm.error}
    >
      {eventForm.isDraftRestored && <DraftNotice onDiscard={eventForm.discardDraft} />}
      {isEditing && sourceEvent.goingCount > 0 && (
        <Notice icon="notifications" text={t('events.form.changeNotice')} />
      )}
      <ImageField
        uploads={eventForm.uploads}
        shape="cover"
        label={t('events.form.cover')}
        isOptional
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        maxGraphemeCount={MAX_LENGTH.title}
      />
      <EventTimeFields form={form} city={city} />
      <AddressField
        addressPin={addressPin}
        label={t('events.form.venue')}
        placeholder={t('events.form.venuePlaceholder')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        maxGraphemeCount={MAX_LENGTH.description}
        multiline
        minHeight={140}
      />
      <FormTextField
        control={form.control}
        name="capacity"
        label={t('events.form.capacity')}
        placeholder={t('events.form.capacityPlaceholder')}
        hint={t('events.form.capacityHint', { limit: MAX_EVENT_CAPACITY })}
        error={eventForm.capacityError}
        inputMode="numeric"
        isOptional
      />
    </FormScreen>
  );
};

export default EventForm;
