import { useContext } from 'react';

import { SessionContext } from '../context/SessionContext';

/**
 * Returns `{token, socket, pushGateway, signIn, signOut, endSession}`. The first three are null
 * while signed out. `endSession` signs out on the device only.
 */
export const useSession = () => useContext(SessionContext);
