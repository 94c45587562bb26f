import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSession } from '../../../hooks/useSession';
import InterfaceLanguageToggle from '../../auth/components/InterfaceLanguageToggle';

const AccountSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { signOut } = useSession();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('home.account')}>
      <View style={styles.content}>
        <RowGroup>
          <ListRow left={<Avatar user={user} />} title={user.displayName} subtitle={user.email} />
        </RowGroup>
        <Field label={t('home.language')}>
          <InterfaceLanguageToggle />
        </Field>
        <Button variant="danger" label={t('auth.signOut')} onPress={signOut} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default AccountSheet;
