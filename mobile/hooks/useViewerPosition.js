import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useAdapters } from './useAdapters';
import { useCurrentUser } from './useCurrentUser';

const QUERY_KEY = ['devicePosition'];

// About 10 m, so that GPS jitter does not reload a list that is sorted by distance.
const roundCoordinate = (degrees) => Number(degrees.toFixed(4));

/**
 * The device's position, or the centre of the user's city with `isApproximate`. The system asks
 * for permission only on `requestPosition()`, or once `shouldRequestPermission` is true.
 */
export const useViewerPosition = ({ shouldRequestPermission = false } = {}) => {
  const { location } = useAdapters();
  const { city } = useCurrentUser();
  const queryClient = useQueryClient();

  const { data: result, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getCurrentPosition({ shouldRequestPermission: false }),
    networkMode: 'always',
    meta: { isTransient: true },
  });
  const { mutate: requestPosition, isPending: isRequesting } = useMutation({
    mutationFn: () => location.getCurrentPosition({ shouldRequestPermission: true }),
    onSuccess: (requestResult) => queryClient.setQueryData(QUERY_KEY, requestResult),
  });

  const status = result?.status;
  const isRequestDue = shouldRequestPermission && status === 'undetermined';
  useEffect(() => {
    if (isRequestDue) requestPosition();
  }, [isRequestDue, requestPosition]);

  const isApproximate = status !== 'granted';
  const { lat, lng } = isApproximate
    ? city
    : { lat: roundCoordinate(result.lat), lng: roundCoordinate(result.lng) };
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);

  return {
    position,
    isApproximate,
    status,
    isLocating: isPending || isRequestDue || isRequesting,
    requestPosition,
  };
};
