import { useTranslation } from 'react-i18next';

import { useLocalizedName } from '../../../hooks/useLocalizedName';

/** Returns `getAudienceName(city)`, where a null city means all cities. */
export const useAudienceName = () => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  return (city) => (city ? getLocalizedName(city) : t('magazine.allCities'));
};
