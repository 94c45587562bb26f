import { useContext } from 'react';

import { SessionContext } from '../context/SessionContext';

/** Returns `{token, signIn, signOut}`. `token` is null while signed out. */
export const useSession = () => useContext(SessionContext);
