import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import SkylineBanner from './SkylineBanner';

const FirstPostBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SkylineBanner
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={
        <Button
          size="small"
          label={t('home.emptyAction')}
          onPress={() => navigation.navigate('ComposePost')}
          requiresWrite
        />
      }
    />
  );
};

export default FirstPostBanner;
