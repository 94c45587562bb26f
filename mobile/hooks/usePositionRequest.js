import { useMutation } from '@tanstack/react-query';

import { useAdapters } from './useAdapters';

/** Asks for the device's position on demand. `failure` is `denied`, `unavailable` or null. */
export const usePositionRequest = () => {
  const { location } = useAdapters();
  const { data, mutate, isPending } = useMutation({
    mutationFn: () => location.getCurrentPosition({ shouldRequestPermission: true }),
  });
  const isGranted = data?.status === 'granted';

  return {
    position: isGranted ? data : null,
    failure: data && !isGranted ? data.status : null,
    isLocating: isPending,
    requestPosition: mutate,
  };
};
