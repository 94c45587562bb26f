import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';

import { clearPersistedCache, createPersistOptions } from '../services/persistedCache';

/** Persists the cache while there is a `token`, and deletes the persisted cache when there is none. */
const QueryProvider = ({ token, queryClient, children }) => {
  useEffect(() => {
    if (!token) clearPersistedCache();
  }, [token]);

  if (!token) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={createPersistOptions(token)}>
      {children}
    </PersistQueryClientProvider>
  );
};

export default QueryProvider;
