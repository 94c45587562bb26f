import { isOnboarded } from '@guzhi/contract/users';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSuspension } from '../hooks/useSuspension';
import Notice from './Notice';

const DETAIL_ROUTE_NAMES = ['AccountStanding', 'Appeal'];

const SuspendedBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const user = useCurrentUser();
  const suspension = useSuspension();
  const hasAction = isOnboarded(user) && !DETAIL_ROUTE_NAMES.includes(route.name);
  const text = suspension
    ? t('safety.suspendedBanner', { reason: t(`safety.reasons.${suspension.reason}`) })
    : t('common.banners.suspended');

  return (
    <Notice
      role="alert"
      icon="lock-closed"
      text={text}
      actionLabel={
        hasAction && t(suspension?.canAppeal ? 'safety.appeal.action' : 'safety.details')
      }
      onAction={() => navigation.navigate('AccountStanding')}
      style={style}
    />
  );
};

export default SuspendedBanner;
