import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { sizes, spacing } from '../../../constants/theme';
import ContactDetails from './ContactDetails';
import EndContactButton from './EndContactButton';

/** On the other member's profile, the state of the request takes the place of their name. */
const ContactCard = ({ contact, isOnProfile = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, state, user, note, details, updatedAt } = contact;
  const isReceived = state === 'received';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          {isOnProfile ? (
            <AppText variant="label">{t(`contacts.${state}.status`)}</AppText>
          ) : (
            <AuthorRow author={user} createdAt={updatedAt} />
          )}
        </View>
        {!isReceived && (
          <EndContactButton
            key={id}
            contact={contact}
            variant="ghost"
            style={styles.withdrawButton}
          />
        )}
      </View>
      <AppText
        variant={isReceived ? 'body' : 'small'}
        color={isReceived ? 'text' : 'textSecondary'}
      >
        {note}
      </AppText>
      {details && <ContactDetails details={details} />}
      {isReceived && (
        <View style={[styles.row, styles.answers]}>
          <EndContactButton key={id} contact={contact} variant="secondary" style={styles.fill} />
          <Button
            size="small"
            label={t('contacts.accept.action')}
            onPress={() => navigation.navigate('AcceptContact', { id, user })}
            requiresWrite
            style={styles.fill}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  fill: { flex: 1 },
  withdrawButton: { paddingHorizontal: spacing.sm, marginRight: -spacing.sm },
  answers: { marginTop: spacing.xs },
});

export default memo(ContactCard);
