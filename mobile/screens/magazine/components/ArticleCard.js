import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Thumbnail from '../../../components/media/Thumbnail';
import MatchedTitle from '../../../components/search/MatchedTitle';
import MatchSnippet from '../../../components/search/MatchSnippet';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';
import ArticleDateline from './ArticleDateline';

const ArticleCard = ({ article, match }) => {
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();

  return (
    <Card onPress={() => openContent({ type: 'article', id: article.id })} style={styles.card}>
      {article.cover && <Thumbnail media={article.cover} style={styles.cover} />}
      <View style={styles.texts}>
        <ArticleDateline article={article} />
        <AppText variant="heading" numberOfLines={3}>
          <MatchedTitle text={getLocalizedName(article, 'title')} match={match} />
        </AppText>
        {match?.snippet ? (
          <MatchSnippet match={match} />
        ) : (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {getLocalizedName(article, 'excerpt')}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { width: '100%', aspectRatio: 2 },
  texts: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.gutter },
});

export default memo(ArticleCard);
