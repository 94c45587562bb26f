import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import HighlightedText from './HighlightedText';

const QUOTED_SOURCES = ['reply', 'review'];

/** The text that a search result matched. A reply or a review is set apart as a quotation. */
const MatchSnippet = ({ match }) => {
  const { t } = useTranslation();
  if (!match?.snippet) return null;

  const { source, text, highlights } = match.snippet;
  const isQuotation = QUOTED_SOURCES.includes(source);

  return (
    <View style={isQuotation && styles.quotation}>
      <AppText variant="small" color="textSecondary" numberOfLines={3}>
        {isQuotation && <AppText variant="label">{t(`search.sources.${source}`)}</AppText>}
        <HighlightedText text={text} highlights={highlights} />
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  quotation: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.input,
  },
});

export default MatchSnippet;
