import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

const QUERY_KEY = ['pushPermission'];

/**
 * Returns `granted`, `undetermined`, `denied`, or undefined before the first read. It is read again
 * on each return to the foreground, because the user can change it in the system settings.
 */
export const usePushPermission = () => {
  const { pushGateway } = useSession();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  return status;
};

/** Returns a function that shows the system's permission prompt, if the system still allows one. */
export const useRequestPushPermission = () => {
  const { pushGateway } = useSession();
  const { crashReporter } = useAdapters();
  const queryClient = useQueryClient();

  return async () => {
    await pushGateway.register().catch(crashReporter.recordError);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
};
