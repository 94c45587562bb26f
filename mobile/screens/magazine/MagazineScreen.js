import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import CoverSkeleton from '../../components/CoverSkeleton';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenForum } from '../forum/hooks/useOpenForum';
import ArticleCard from './components/ArticleCard';
import { useCityArticles } from './hooks/useArticles';
import { useIsEditor } from './hooks/useIsEditor';

const renderArticle = ({ item }) => <ArticleCard article={item} />;

const MagazineScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isEditor = useIsEditor();
  const openForum = useOpenForum();
  const query = useCityArticles(useCurrentUser().cityId);

  const deskButton = (
    <Button
      label={t('magazine.desk.title')}
      variant="ghost"
      size="small"
      onPress={() => navigation.navigate('EditorDashboard')}
    />
  );

  return (
    <Screen title={t('magazine.title')} headerRight={isEditor && deskButton}>
      <PagedList
        query={query}
        renderItem={renderArticle}
        SkeletonComponent={CoverSkeleton}
        gap={spacing.md}
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t('magazine.emptyTitle')}
            message={t('magazine.emptyMessage')}
            actionLabel={t('magazine.emptyAction')}
            onAction={() => openForum({})}
          />
        }
      />
    </Screen>
  );
};

export default MagazineScreen;
