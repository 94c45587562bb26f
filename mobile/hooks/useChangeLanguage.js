import { getCurrentLocale } from '../locales/i18n';
import { setLocalePreference } from '../services/localePreference';
import { showErrorToast } from '../utils/toast';
import { useSession } from './useSession';
import { useUpdateMe } from './useUpdateMe';

/** Returns `changeLanguage({language, chineseScript})`, which also saves a signed-in user's choice. */
export const useChangeLanguage = () => {
  const { token } = useSession();
  const { mutateAsync: updateMe } = useUpdateMe();

  return async (changes) => {
    const previousLocale = getCurrentLocale();
    setLocalePreference({ ...previousLocale, ...changes });
    if (!token) return;

    try {
      await updateMe(changes);
    } catch (error) {
      setLocalePreference(previousLocale);
      showErrorToast(error);
    }
  };
};
