import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import { useSession } from '../../hooks/useSession';
import ProfileFields from './components/ProfileFields';
import { useProfileForm } from './hooks/useProfileForm';

/** Saving a name and a city moves the session to its signed-in stage, which opens Home. */
const OnboardingScreen = () => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { control, avatarUploads, submitForm, isSubmitting, error } = useProfileForm();

  return (
    <FormScreen
      title={t('onboarding.title')}
      hasBackButton={false}
      headerRight={
        <Button variant="ghost" size="small" label={t('auth.signOut')} onPress={signOut} />
      }
      submitLabel={t('onboarding.submit')}
      onSubmit={submitForm}
      // An account that starts suspended must still get in, to read and to appeal.
      requiresWrite={false}
      isSubmitting={isSubmitting}
      error={error}
    >
      <ProfileFields control={control} avatarUploads={avatarUploads} />
    </FormScreen>
  );
};

export default OnboardingScreen;
