import { useTranslation } from 'react-i18next';

import ContentMenu from '../../components/ContentMenu';
import ContentNotices from '../../components/ContentNotices';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useContactUpdates } from '../contacts/hooks/useContacts';
import OwnProfileRows from './components/OwnProfileRows';
import ProfileActivity from './components/ProfileActivity';
import ProfileContact from './components/ProfileContact';
import ProfileHeader from './components/ProfileHeader';
import ProfileSkeleton from './components/ProfileSkeleton';
import { useProfile } from './hooks/useProfile';

const ProfileScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, placeholder } = route.params;
  const { query, isOwn } = useProfile(id, placeholder);
  useContactUpdates();

  // The menu stays after a 404, so that a member can report someone who has blocked them.
  const authorName = (query.data ?? placeholder)?.displayName;
  const headerRight = isOwn ? (
    <IconButton
      icon="settings-outline"
      label={t('profile.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    <ContentMenu target={{ type: 'user', id, authorId: id, authorName }} />
  );

  return (
    <Screen title={t(isOwn ? 'profile.ownTitle' : 'profile.title')} headerRight={headerRight}>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ProfileActivity userId={id} isOwn={isOwn}>
            <ProfileHeader profile={profile} />
            <ContentNotices content={profile} />
            {isOwn ? <OwnProfileRows /> : <ProfileContact profile={profile} />}
          </ProfileActivity>
        )}
      </QueryView>
    </Screen>
  );
};

export default ProfileScreen;
