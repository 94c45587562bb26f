import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { refreshPagedQueries } from '../../services/pagedCache';
import { showToast } from '../../utils/toast';
import ProfileFields from '../onboarding/components/ProfileFields';
import { useProfileForm } from '../onboarding/hooks/useProfileForm';

const EVERY_QUERY_KEY = [];

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isSaved, setIsSaved] = useState(false);

  const { control, avatarUploads, submitForm, isSubmitting, error } = useProfileForm({
    onSaved: () => {
      // The name and the avatar appear in every kind of content.
      refreshPagedQueries(queryClient, EVERY_QUERY_KEY);
      showToast(t('profile.saved'));
      setIsSaved(true);
    },
  });
  const { isDirty } = useFormState({ control });

  return (
    <FormScreen
      title={t('profile.edit')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      error={error}
    >
      <ProfileFields control={control} avatarUploads={avatarUploads} />
      <UnsavedChangesGuard hasChanges={isDirty || avatarUploads.isDirty} isSaved={isSaved} />
    </FormScreen>
  );
};

export default EditProfileScreen;
