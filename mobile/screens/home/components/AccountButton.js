import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../../components/Avatar';
import Touchable from '../../../components/Touchable';
import { sizes } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import AccountSheet from './AccountSheet';

const AccountButton = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('home.account')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Avatar user={user} size={34} />
      </Touchable>
      <AccountSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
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
