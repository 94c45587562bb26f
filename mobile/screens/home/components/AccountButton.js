import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../../components/Avatar';
import Touchable from '../../../components/Touchable';
import { sizes } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOpenProfile } from '../../../hooks/useOpenProfile';

const AccountButton = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openProfile = useOpenProfile();

  return (
    <Touchable
      aria-label={t('home.account')}
      onPress={() => openProfile(user)}
      style={styles.button}
    >
      <Avatar user={user} size={34} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default AccountButton;
