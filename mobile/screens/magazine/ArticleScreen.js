import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppRefreshControl from '../../components/AppRefreshControl';
import CoverSkeleton from '../../components/CoverSkeleton';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import ArticleActions from './components/ArticleActions';
import ArticleHeading from './components/ArticleHeading';
import MarkdownBody from './components/markdown/MarkdownBody';
import { useArticle } from './hooks/useArticles';

const ArticleScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [language, setLanguage] = useState(user.language);
  const getLocalizedName = useLocalizedName(language);
  const query = useArticle(route.params.id);
  const { refresh, isRefreshing } = usePullToRefresh(query.refetch);
  const article = query.error?.status === 404 ? undefined : query.data;

  return (
    <Screen
      title={t('magazine.title')}
      headerRight={article && <ArticleActions article={article} language={language} />}
    >
      <ScrollView
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        {article && (
          <ArticleHeading article={article} language={language} onLanguageChange={setLanguage} />
        )}
        {article && !query.isPlaceholderData ? (
          <MarkdownBody
            markdown={getLocalizedName(article, 'body')}
            images={article.images}
            linkPreviews={article.linkPreviews.filter((preview) => preview.language === language)}
          />
        ) : (
          <QueryFallback query={query} skeleton={<CoverSkeleton hasHeading={!article} />} />
        )}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});

export default ArticleScreen;
