import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import QueryView from '../../components/QueryView';
import { colors } from '../../constants/theme';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import SystemScreen from './SystemScreen';

/** Shown when the device has a token but no cached user, as after an app update. */
const LoadingUserScreen = () => {
  const { t } = useTranslation();
  const query = useCurrentUserQuery({ enabled: false });
  const spinner = (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      accessibilityLabel={t('common.loading')}
    />
  );

  return (
    <SystemScreen>
      <QueryView query={query} skeleton={spinner}>
        {() => spinner}
      </QueryView>
    </SystemScreen>
  );
};

export default LoadingUserScreen;
