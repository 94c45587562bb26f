import { useCurrentUser } from './useCurrentUser';
import { useIsOffline } from './useIsOffline';

export const useWriteAccess = () => {
  const user = useCurrentUser();
  const isOffline = useIsOffline();

  if (isOffline) return { canWrite: false, reason: 'offline' };
  if (user?.status === 'suspended') return { canWrite: false, reason: 'suspended' };
  return { canWrite: true, reason: null };
};
