import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useResync } from '../../../hooks/useResync';
import { useSession } from '../../../hooks/useSession';
import { refreshNotifications } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Connects the push gateway to the app. Mount it once the content screens can be navigated to. */
const NotificationListener = () => {
  const { pushGateway } = useSession();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  usePushRegistration();
  useResync(() => refreshNotifications(queryClient));
  useEffect(
    () => pushGateway.onMessage(() => refreshNotifications(queryClient)),
    [pushGateway, queryClient],
  );
  useEffect(() => pushGateway.onOpen(openNotification), [pushGateway, openNotification]);

  return null;
};

export default NotificationListener;
