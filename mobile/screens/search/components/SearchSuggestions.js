import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { useTags } from '../../forum/hooks/useTags';
import { useRecentSearches } from '../hooks/useRecentSearches';
import SuggestionGroup from './SuggestionGroup';

const MAX_TOPIC_COUNT = 12;

const SearchSuggestions = ({ cityId, onSelect }) => {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const { data: tags = [] } = useTags(cityId);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <SuggestionGroup
        title={t('search.recent')}
        action={
          <IconButton
            icon="trash-outline"
            size={18}
            color="textSecondary"
            label={t('search.clearRecent')}
            onPress={clearRecentSearches}
          />
        }
        suggestions={recentSearches}
        onSelect={onSelect}
      />
      <SuggestionGroup
        title={t('search.topics')}
        suggestions={tags.slice(0, MAX_TOPIC_COUNT)}
        onSelect={onSelect}
      />
      <AppText variant="small" color="textSecondary">
        {t('search.hint')}
      </AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
});

export default SearchSuggestions;
