import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePushPermission } from '../../../hooks/usePushPermission';
import { useSession } from '../../../hooks/useSession';
import { useUpdateMe } from '../../../hooks/useUpdateMe';

/** Registers for push while the permission is granted, and unregisters on unmount. Never prompts. */
export const usePushRegistration = () => {
  const { pushGateway } = useSession();
  const { crashReporter } = useAdapters();
  const user = useCurrentUser();
  const { mutate: updateMe } = useUpdateMe();
  const isGranted = usePushPermission() === 'granted';

  const saveToken = useEffectEvent((pushToken) => {
    if (pushToken && pushToken !== user.pushToken) updateMe({ pushToken });
  });

  useEffect(() => {
    if (!isGranted) return undefined;
    pushGateway
      .register()
      .then((pushToken) => saveToken(pushToken))
      .catch(crashReporter.recordError);
    return () => {
      pushGateway.unregister().catch(crashReporter.recordError);
    };
  }, [crashReporter, isGranted, pushGateway]);
};
