import { useEffect } from 'react';

import { useSession } from '../hooks/useSession';
import { useEventUpdates } from '../screens/events/hooks/useEventUpdates';
import { maintainConnection } from '../services/socket';

/** Keeps the socket connected while it is mounted, and applies its events to the query cache. */
const RealtimeConnection = () => {
  const { socket } = useSession();
  useEventUpdates();
  useEffect(() => maintainConnection(socket), [socket]);
  return null;
};

export default RealtimeConnection;
