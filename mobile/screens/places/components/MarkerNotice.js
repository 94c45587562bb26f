import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';

/** Says why the map shows no places, or not all of them. */
const MarkerNotice = ({ query: { data, error, refetch } }) => {
  const { t } = useTranslation();

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (data?.isTruncated)
    return <Notice color="blue" text={t('places.map.truncated', { amount: data.items.length })} />;
  if (data?.items.length === 0)
    return <Notice color="blue" text={t('places.empty.filteredTitle')} />;
  return null;
};

export default MarkerNotice;
