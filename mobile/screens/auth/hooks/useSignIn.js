import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../../hooks/useSession';
import { createSession } from '../../../services/authApi';

/** A mutation of `{provider, body}` that starts the session which the server returns. */
export const useSignIn = () => {
  const { signIn } = useSession();

  return useMutation({
    mutationFn: async ({ provider, body }) => signIn(await createSession(provider, body)),
  });
};
