import { NOTIFICATION_CHANNELS, NOTIFICATION_KINDS } from '@guzhi/contract/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import SegmentedTabs from '../../components/SegmentedTabs';
import SwitchRow from '../../components/SwitchRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import PushPermissionNotice from '../notifications/components/PushPermissionNotice';
import ScrollScreen from './components/ScrollScreen';
import { useNotificationSettings } from './hooks/useNotificationSettings';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { query, saveSwitch } = useNotificationSettings();
  const [channel, setChannel] = useState('push');

  const channelOptions = NOTIFICATION_CHANNELS.map((value) => ({
    value,
    label: t(`settings.notifications.channels.${value}.title`),
  }));

  return (
    <ScrollScreen title={t('settings.notifications.title')}>
      <SegmentedTabs options={channelOptions} value={channel} onChange={setChannel} />
      {channel === 'push' && <PushPermissionNotice />}
      {channel === 'email' && !email && <Notice text={t('settings.notifications.noEmail')} />}
      <QueryView query={query}>
        {(settings) => (
          <RowGroup key={channel}>
            {NOTIFICATION_KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                title={t(`settings.notifications.kinds.${kind}.title`)}
                subtitle={t(`settings.notifications.kinds.${kind}.hint`)}
                value={settings[kind][channel]}
                onValueChange={(isOn) => saveSwitch({ kind, channel, isOn })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <AppText variant="caption" color="textSecondary">
        {t(`settings.notifications.channels.${channel}.hint`)}
      </AppText>
    </ScrollScreen>
  );
};

export default NotificationSettingsScreen;
