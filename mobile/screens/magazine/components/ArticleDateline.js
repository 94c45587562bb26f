import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { formatDate } from '../../../utils/dates';
import { useAudienceName } from '../hooks/useAudienceName';

const ArticleDateline = ({ article: { city, status, publishedAt } }) => {
  const { t } = useTranslation();
  const getAudienceName = useAudienceName();
  const dateText = status === 'published' ? formatDate(publishedAt, t) : t('magazine.draft');

  return (
    <AppText variant="caption" color="primary">
      {`${getAudienceName(city)} · ${dateText}`}
    </AppText>
  );
};

export default ArticleDateline;
