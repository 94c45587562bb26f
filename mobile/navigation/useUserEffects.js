import { isOnboarded } from '@guzhi/contract/users';
import { useEffect, useLayoutEffect } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { setLocalePreference } from '../services/localePreference';

/** Keeps the crash reporter's user id and the interface language in step with the current user. */
export const useUserEffects = () => {
  const { crashReporter } = useAdapters();
  const user = useCurrentUser();
  const userId = user?.id ?? null;
  // A new account has chosen no language yet: onboarding saves the one on the screen.
  const { language, chineseScript } = user && isOnboarded(user) ? user : {};

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  useLayoutEffect(() => {
    if (language) setLocalePreference({ language, chineseScript });
  }, [language, chineseScript]);
};
