import { profileFormSchema } from '@guzhi/contract/users';
import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateMe } from '../../../hooks/useUpdateMe';
import { useUploads } from '../../../hooks/useUploads';
import { useZodForm } from '../../../hooks/useZodForm';
import { getCurrentLocale } from '../../../locales/i18n';
import { useShareLocation } from '../../people/hooks/useShareLocation';

const getProfileValues = (user) => ({
  displayName: user.displayName ?? '',
  cityId: user.cityId,
  interests: user.interests,
  industry: user.industry,
  school: user.school ?? '',
  visibleInPeople: user.visibleInPeople,
});

/** The form behind ProfileFields. It starts from the current user and saves through PATCH /me. */
export const useProfileForm = ({ onSaved } = {}) => {
  const user = useCurrentUser();
  const form = useZodForm(profileFormSchema, { defaultValues: getProfileValues(user) });
  const avatarUploads = useUploads({
    media: user.avatarId ? [{ id: user.avatarId, thumbUrl: user.avatarUrl }] : [],
    maxImageCount: 1,
  });
  const { mutateAsync: updateMe } = useUpdateMe();
  const { mutate: shareLocation } = useShareLocation();

  const saveProfile = useMutation({
    mutationFn: async (profile) => {
      const isOptIn = profile.visibleInPeople && !user.visibleInPeople;
      await avatarUploads.submit(([avatarId = null]) =>
        updateMe({ ...profile, avatarId, ...getCurrentLocale() }),
      );
      if (isOptIn) shareLocation({ isOptIn });
    },
  });

  const submitForm = form.handleSubmit((profile) =>
    saveProfile.mutate(profile, { onSuccess: onSaved, onError: form.showServerErrors }),
  );

  // The field with the error may be scrolled out of view, so the footer reports it too.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return {
    control: form.control,
    avatarUploads,
    submitForm,
    isSubmitting: saveProfile.isPending,
    error: hasFieldErrors ? { code: 'invalid_input' } : saveProfile.error,
  };
};
