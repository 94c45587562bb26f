import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { usePushPermission, useRequestPushPermission } from '../../../hooks/usePushPermission';
import { showErrorToast } from '../../../utils/toast';

const openSystemSettings = () => openSettings().catch(showErrorToast);

/** Renders only while the phone does not allow notifications. */
const PushPermissionNotice = ({ style }) => {
  const { t } = useTranslation();
  const status = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!status || status === 'granted') return null;

  return (
    <Notice
      icon="notifications-off-outline"
      text={t(`notifications.permission.${status}.message`)}
      actionLabel={t(`notifications.permission.${status}.action`)}
      onAction={status === 'denied' ? openSystemSettings : requestPermission}
      style={style}
    />
  );
};

export default PushPermissionNotice;
