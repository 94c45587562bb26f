import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import { spacing } from '../../../constants/theme';

const ContactPartner = ({ user }) => (
  <View style={styles.partner}>
    <Avatar user={user} size={64} />
    <AppText variant="subheading" align="center">
      {user.displayName}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  partner: { alignItems: 'center', gap: spacing.sm },
});

export default ContactPartner;
