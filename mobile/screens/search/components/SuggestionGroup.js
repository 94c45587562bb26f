import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import { sizes, spacing } from '../../../constants/theme';

const SuggestionGroup = ({ title, action, suggestions, onSelect }) => {
  if (suggestions.length === 0) return null;

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.chips}>
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default SuggestionGroup;
