import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';

/** The header's title, over a line that says where the editor's work is saved. */
const EditorTitle = ({ title, saveState, articleStatus }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.texts}>
      <AppText role="heading" variant="subheading" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color={saveState === 'onDevice' ? 'amber' : 'textSecondary'}>
        {t(`magazine.saveStates.${saveState}`, { context: articleStatus })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

export default EditorTitle;
