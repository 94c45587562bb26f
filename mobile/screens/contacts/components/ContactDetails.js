import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { colors, radii, spacing } from '../../../constants/theme';
import { copyText } from '../../../utils/clipboard';
import { formatPhone } from '../../places/formatPhone';

const ContactDetails = ({ details: { wechatId, phone } }) => {
  const { t } = useTranslation();

  const renderDetail = ({ icon, name, text, value }) => (
    <ListRow
      icon={icon}
      title={text}
      subtitle={name}
      right={
        <IconButton
          icon="copy-outline"
          color="primary"
          size={20}
          label={t('contacts.copy', { name })}
          onPress={() => copyText(value)}
        />
      }
      style={styles.row}
    />
  );

  return (
    <>
      {wechatId &&
        renderDetail({
          icon: 'logo-wechat',
          name: t('contacts.wechatId'),
          text: wechatId,
          value: wechatId,
        })}
      {phone &&
        renderDetail({
          icon: 'call',
          name: t('contacts.phone'),
          text: formatPhone(phone, t),
          value: phone,
        })}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
});

export default ContactDetails;
