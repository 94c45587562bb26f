import { useQueryClient } from '@tanstack/react-query';

import { getCurrentLocale } from '../locales/i18n';
import { setLocalePreference } from '../services/localePreference';
import { SAVED_ITEMS_QUERY_KEY } from '../services/queryClient';
import { showErrorToast } from '../utils/toast';
import { useSession } from './useSession';
import { useUpdateMe } from './useUpdateMe';

/** Returns `changeLanguage({language, chineseScript})`, which also saves a signed-in user's choice. */
export const useChangeLanguage = () => {
  const { token } = useSession();
  const queryClient = useQueryClient();
  const { mutateAsync: updateMe } = useUpdateMe();

  return async (changes) => {
    const previousLocale = getCurrentLocale();
    setLocalePreference({ ...previousLocale, ...changes });
    if (!token) return;

    try {
      await updateMe(changes);
      // The server localizes the titles of saved items, and that query stays fresh for minutes.
      queryClient.invalidateQueries({ queryKey: SAVED_ITEMS_QUERY_KEY });
    } catch (error) {
      setLocalePreference(previousLocale);
      showErrorToast(error);
    }
  };
};
