import { profileFormSchema } from '@guzhi/contract/users';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateMe } from '../../../hooks/useUpdateMe';
import { useZodForm } from '../../../hooks/useZodForm';
import { getCurrentLocale } from '../../../locales/i18n';

const getProfileValues = (user) => ({
  displayName: user.displayName ?? '',
  cityId: user.cityId,
  avatarId: user.avatarId,
  interests: user.interests,
  industry: user.industry,
  school: user.school ?? '',
  visibleInPeople: user.visibleInPeople,
});

/** The form behind ProfileFields. It starts from the current user and saves through PATCH /me. */
export const useProfileForm = ({ onSaved } = {}) => {
  const user = useCurrentUser();
  const form = useZodForm(profileFormSchema, { defaultValues: getProfileValues(user) });
  const updateMe = useUpdateMe();

  const submitForm = form.handleSubmit((profile) =>
    updateMe.mutate(
      { ...profile, ...getCurrentLocale() },
      { onSuccess: onSaved, onError: form.showServerErrors },
    ),
  );

  // The field with the error may be scrolled out of view, so the footer reports it too.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return {
    control: form.control,
    submitForm,
    isSubmitting: updateMe.isPending,
    error: hasFieldErrors ? { code: 'invalid_input' } : updateMe.error,
  };
};
