import { useTranslation } from 'react-i18next';

import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { isInOtherTimeZone } from '../eventTimes';

/** Such as "Toronto time", or null when the phone shows the same hour. */
export const useZoneLabel = (event) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  if (!isInOtherTimeZone(event)) return null;
  return t('events.cityTime', { city: getLocalizedName(event.city) });
};
