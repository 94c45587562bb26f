import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import IconButton from '../../../../components/IconButton';
import Touchable from '../../../../components/Touchable';
import { sizes, spacing } from '../../../../constants/theme';
import { markBold, toggleLinePrefix } from '../markdownEdits';

const EditorToolbar = ({ onEdit, imageUpload }) => {
  const { t } = useTranslation();
  const { pickImage, isUploading, percent } = imageUpload;

  // Ionicons has no heading or bold icon.
  const renderLetterButton = (letter, label, onPress) => (
    <Touchable aria-label={label} onPress={onPress} style={styles.letterButton}>
      <AppText variant="heading" aria-hidden>
        {letter}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.toolbar}>
      {renderLetterButton('H', t('magazine.toolbar.heading'), () =>
        onEdit(toggleLinePrefix, '## '),
      )}
      {renderLetterButton('B', t('magazine.toolbar.bold'), () =>
        onEdit(markBold, t('magazine.toolbar.boldText')),
      )}
      <IconButton
        icon="list"
        label={t('magazine.toolbar.list')}
        onPress={() => onEdit(toggleLinePrefix, '- ')}
      />
      <IconButton
        icon="chatbox-ellipses-outline"
        label={t('magazine.toolbar.quote')}
        onPress={() => onEdit(toggleLinePrefix, '> ')}
      />
      <IconButton
        icon="image-outline"
        label={t('magazine.toolbar.image')}
        isLoading={isUploading}
        requiresWrite
        onPress={pickImage}
      />
      {percent !== null && (
        <AppText variant="caption" color="textSecondary">{`${percent}%`}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    marginTop: -spacing.sm,
  },
  letterButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default EditorToolbar;
