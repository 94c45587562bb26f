import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../../hooks/useAdapters';
import { getCurrentLocale } from '../../../locales/i18n';
import { showErrorToast } from '../../../utils/toast';
import { useSignIn } from './useSignIn';

/** Signs in with `provider`, which is `apple` or `google`. */
export const useProviderSignIn = (provider) => {
  const { appleSignIn, googleSignIn } = useAdapters();
  const adapter = { apple: appleSignIn, google: googleSignIn }[provider];
  const signIn = useSignIn();

  const { data: isAvailable = false } = useQuery({
    queryKey: ['signInProviders', provider],
    queryFn: () => adapter.isAvailable(),
    networkMode: 'always',
  });

  const startSignIn = async () => {
    try {
      const credential = await adapter.signIn();
      if (!credential) return;
      await signIn.mutateAsync({ provider, body: { ...credential, ...getCurrentLocale() } });
    } catch (error) {
      showErrorToast(error);
    }
  };

  return { isAvailable, isPending: signIn.isPending, startSignIn };
};
