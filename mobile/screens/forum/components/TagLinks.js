import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useOpenForum } from '../hooks/useOpenForum';

const TagLinks = ({ tags, style }) => {
  const openForum = useOpenForum();

  return (
    <View style={[styles.tags, style]}>
      {tags.map((tag) => (
        <Touchable key={tag} role="link" onPress={() => openForum({ tag })} style={styles.tag}>
          <AppText variant="small" color="primary" numberOfLines={1}>{`#${tag}`}</AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  tag: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: spacing.gutter,
  },
});

export default TagLinks;
