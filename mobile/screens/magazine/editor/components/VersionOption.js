import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Thumbnail from '../../../../components/media/Thumbnail';
import { colors, radii, spacing } from '../../../../constants/theme';

/** One choice for a conflicting field. `content` is a text or an image. */
const VersionOption = ({ label, content, isSelected, onPress }) => (
  <Card
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.card, isSelected && styles.selected]}
  >
    <View style={styles.labelRow}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <AppText variant="label">{label}</AppText>
    </View>
    {typeof content === 'string' ? (
      <AppText variant="small" color="textSecondary">
        {content}
      </AppText>
    ) : (
      <Thumbnail media={content} style={styles.image} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gutter },
  selected: { borderColor: colors.primary },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.sm },
});

export default VersionOption;
