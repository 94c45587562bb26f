import { CONTACT_STATES } from '@guzhi/contract/contacts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../constants/theme';
import ContactList from './components/ContactList';
import { useContactUpdates } from './hooks/useContacts';

const ContactsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const state = route.params?.state ?? 'received';
  useContactUpdates();

  return (
    <Screen title={t('contacts.title')}>
      <SegmentedTabs
        options={CONTACT_STATES.map((value) => ({ value, label: t(`contacts.${value}.tab`) }))}
        value={state}
        onChange={(value) => navigation.setParams({ state: value })}
        style={styles.tabs}
      />
      <ContactList key={state} state={state} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default ContactsScreen;
