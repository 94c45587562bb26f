import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import { useQueue } from '../hooks/useModeration';

/** The link to the queue, on a moderator's own profile. */
const QueueRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCount = useQueue().firstPage?.counts.open;

  return (
    <ListRow
      icon="shield-half-outline"
      title={t('moderation.title')}
      right={openCount > 0 && <Badge color="amber" label={String(openCount)} />}
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
};

export default QueueRow;
