import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { usePushPermission } from '../../hooks/usePushPermission';
import PeopleVisibility from '../people/components/PeopleVisibility';
import ExportRow from './components/ExportRow';
import ExternalLinkRow from './components/ExternalLinkRow';
import LanguageChoices from './components/LanguageChoices';
import ScrollScreen from './components/ScrollScreen';
import SignOutButton from './components/SignOutButton';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openLegalPage = useOpenLegalPage();
  const isPushDenied = usePushPermission() === 'denied';

  return (
    <ScrollScreen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          left={<Avatar user={user} size={34} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          subtitle={isPushDenied && t('notifications.permission.denied.message')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title={t('safety.blocks.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('safety.standing.title')}
          onPress={() => navigation.navigate('AccountStanding')}
        />
      </RowGroup>
      <LanguageChoices />
      <PeopleVisibility title={t('settings.privacy')} />
      <RowGroup title={t('settings.help')}>
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          subtitle={t('settings.about.hint')}
          onPress={() => navigation.navigate('About')}
        />
        <ExternalLinkRow
          icon="mail-outline"
          title={t('settings.legalPages.contact')}
          onPress={() => openLegalPage('contact')}
        />
      </RowGroup>
      <RowGroup title={t('settings.data')}>
        <ExportRow />
        <ListRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutButton />
    </ScrollScreen>
  );
};

export default SettingsScreen;
