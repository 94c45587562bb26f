import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import SkylineBanner from './SkylineBanner';

const GreetingBanner = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getLocalizedName = useLocalizedName();

  return (
    <SkylineBanner
      title={t('home.greeting', { name: user.displayName })}
      message={t('home.greetingDetail', { city: getLocalizedName(user.city) })}
    />
  );
};

export default GreetingBanner;
