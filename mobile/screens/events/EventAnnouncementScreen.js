import { createAnnouncementSchema } from '@guzhi/contract/events';
import { MAX_LENGTH, RATE_LIMITS } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../utils/toast';
import { useSendAnnouncement } from './hooks/useHostMutations';

const EventAnnouncementScreen = ({ route }) => {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(createAnnouncementSchema, {
    defaultValues: { text: '' },
  });
  const { mutate, isPending, isSuccess, error } = useSendAnnouncement(route.params.id);

  const sendAnnouncement = (fields) =>
    mutate(fields, { onSuccess: () => showToast(t('events.announcements.sent')) });

  return (
    <FormScreen
      title={t('events.announcements.compose')}
      submitLabel={t('events.announcements.send')}
      onSubmit={handleSubmit(sendAnnouncement)}
      isSubmitting={isPending}
      error={error}
    >
      <Notice
        icon="megaphone"
        color="primary"
        text={t('events.announcements.hint', { limit: RATE_LIMITS.eventAnnouncements.limit })}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('events.announcements.label')}
        placeholder={t('events.announcements.placeholder')}
        maxGraphemeCount={MAX_LENGTH.note}
        multiline
        minHeight={160}
        autoFocus
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSaved={isSuccess} />
    </FormScreen>
  );
};

export default EventAnnouncementScreen;
