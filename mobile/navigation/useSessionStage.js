import { isOnboarded } from '@guzhi/contract/users';
import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiErrorListener } from '../hooks/useApiErrorListener';
import { useCurrentUserQuery } from '../hooks/useCurrentUser';
import { useSession } from '../hooks/useSession';

/** Returns a key of ROUTES_BY_STAGE, or null while the persisted cache is being read. */
export const useSessionStage = () => {
  const { token } = useSession();
  const isRestoring = useIsRestoring();
  const { data: user } = useCurrentUserQuery({ enabled: Boolean(token) });
  const [isUpdateRequired, setIsUpdateRequired] = useState(false);

  useApiErrorListener('update_required', () => setIsUpdateRequired(true));

  if (isRestoring) return null;
  if (isUpdateRequired) return 'updateRequired';
  if (!token) return 'signedOut';
  if (!user) return 'loadingUser';
  return isOnboarded(user) ? 'signedIn' : 'onboarding';
};
