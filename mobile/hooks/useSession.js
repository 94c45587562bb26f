import { useContext } from 'react';

import { SessionContext } from '../context/SessionContext';

/** Returns `{token, socket, signIn, signOut}`. `token` and `socket` are null while signed out. */
export const useSession = () => useContext(SessionContext);
