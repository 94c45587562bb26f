import { computeDistanceM } from '@guzhi/contract/distance';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useViewerPosition } from '../../../hooks/useViewerPosition';
import { formatDistance } from '../../../utils/distance';

/** Returns `getDistanceText(place)`. The device computes it, so no cached response holds it. */
export const useDistanceText = () => {
  const { t } = useTranslation();
  const { position, isApproximate } = useViewerPosition();

  return useCallback(
    (place) => {
      const distance = formatDistance(computeDistanceM(position, place), t);
      return isApproximate ? t('places.approximateDistance', { distance }) : distance;
    },
    [position, isApproximate, t],
  );
};
