import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';

const ResolvedBadge = () => {
  const { t } = useTranslation();

  return <Badge icon="checkmark-circle" label={t('forum.resolved')} />;
};

export default ResolvedBadge;
