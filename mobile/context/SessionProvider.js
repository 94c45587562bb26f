import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { useApiErrorListener } from '../hooks/useApiErrorListener';
import i18n from '../locales/i18n';
import { deleteSession } from '../services/authApi';
import { configureClient } from '../services/client';
import { restoreLocalePreference } from '../services/localePreference';
import {
  createQueryClient,
  CURRENT_USER_QUERY_KEY,
  subscribeToDeviceState,
} from '../services/queryClient';
import { createSocket } from '../services/socket';
import { formatPushText } from '../utils/notificationText';
import QueryProvider from './QueryProvider';
import { SessionContext } from './SessionContext';

/** Each session has its own query client, so a late response never reaches the next account. */
const SessionProvider = ({ children }) => {
  const { transport, tokenStore, network, crashReporter, createPushGateway } = useAdapters();
  const [session, setSession] = useState(null);

  const startSession = useCallback(
    ({ token, user }) => {
      const queryClient = createQueryClient();
      if (user) queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      configureClient({ transport, token });
      const socket = token && createSocket({ transport, token });
      const pushGateway =
        token &&
        createPushGateway({
          socket,
          formatNotification: formatPushText,
          channelName: i18n.t('notifications.channelName'),
        });
      setSession({ token, queryClient, socket, pushGateway });
    },
    [createPushGateway, transport],
  );

  const endSession = useCallback(async () => {
    startSession({ token: null });
    await tokenStore.clearToken();
  }, [startSession, tokenStore]);

  useEffect(() => {
    const restoreSession = async () => {
      const [token] = await Promise.all([
        tokenStore.getToken().catch(crashReporter.recordError),
        restoreLocalePreference().catch(crashReporter.recordError),
      ]);
      startSession({ token: token ?? null });
    };
    subscribeToDeviceState(network);
    restoreSession();
  }, [crashReporter, network, startSession, tokenStore]);

  useApiErrorListener('unauthenticated', endSession);
  useApiErrorListener('suspended', () =>
    session.queryClient.setQueryData(CURRENT_USER_QUERY_KEY, (user) => ({
      ...user,
      status: 'suspended',
    })),
  );

  const value = useMemo(
    () => ({
      token: session?.token,
      socket: session?.socket,
      pushGateway: session?.pushGateway,
      endSession,
      signIn: async ({ token, user }) => {
        await tokenStore.setToken(token);
        startSession({ token, user });
      },
      signOut: () => {
        // Signing out also works offline. The server then ends the session when it expires.
        deleteSession().catch(() => {});
        return endSession();
      },
    }),
    [endSession, session, startSession, tokenStore],
  );

  if (!session) return null;

  return (
    <SessionContext value={value}>
      <QueryProvider key={session.token} token={session.token} queryClient={session.queryClient}>
        {children}
      </QueryProvider>
    </SessionContext>
  );
};

export default SessionProvider;
