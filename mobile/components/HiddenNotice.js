import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../hooks/useCurrentUser';
import Notice from './Notice';

const HiddenNotice = ({ content, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  // Apart from its author, only an event's attendees can see hidden content.
  const isAuthor = !content.host || content.host.id === viewer.id;

  return (
    <Notice
      icon="eye-off"
      color="blue"
      text={t('common.notices.underReview')}
      actionLabel={isAuthor && t('safety.details')}
      onAction={() => navigation.navigate('AccountStanding')}
      style={style}
    />
  );
};

export default HiddenNotice;
