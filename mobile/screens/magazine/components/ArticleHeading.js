import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import LanguageToggle from '../../../components/LanguageToggle';
import Thumbnail from '../../../components/media/Thumbnail';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import ArticleDateline from './ArticleDateline';

const ArticleHeading = ({ article, language, onLanguageChange }) => {
  const getLocalizedName = useLocalizedName(language);

  return (
    <View style={styles.heading}>
      {article.cover && <Thumbnail media={article.cover} isFullSize style={styles.cover} />}
      <AppText role="heading" variant="title" selectable>
        {getLocalizedName(article, 'title')}
      </AppText>
      <View style={styles.row}>
        <ArticleDateline article={article} />
        <LanguageToggle value={language} onChange={onLanguageChange} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  cover: { width: '100%', aspectRatio: 16 / 9, marginBottom: spacing.sm, borderRadius: radii.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default ArticleHeading;
