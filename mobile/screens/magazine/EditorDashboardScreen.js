import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import DeskCard from './components/DeskCard';
import DeskCounters from './components/DeskCounters';
import DeviceDrafts from './components/DeviceDrafts';
import { useDeskArticles } from './hooks/useArticles';

const renderArticle = ({ item }) => <DeskCard article={item} />;

const EditorDashboardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [status, setStatus] = useState('draft');
  const query = useDeskArticles(status);
  const openEditor = () => navigation.navigate('ArticleEditor');

  return (
    <Screen title={t('magazine.desk.title')}>
      <PagedList
        query={query}
        renderItem={renderArticle}
        hasFloatingButton
        header={
          <>
            <DeskCounters
              counts={query.firstPage?.counts}
              selectedStatus={status}
              onSelect={setStatus}
            />
            <DeviceDrafts />
          </>
        }
        emptyState={
          <EmptyState
            icon="newspaper-outline"
            title={t(`magazine.desk.emptyTitles.${status}`)}
            message={t('magazine.desk.emptyMessage')}
          />
        }
      />
      <FloatingButton label={t('magazine.desk.write')} requiresWrite={false} onPress={openEditor} />
    </Screen>
  );
};

export default EditorDashboardScreen;
