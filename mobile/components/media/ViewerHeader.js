import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** The arrows do what a swipe does, for screen readers. */
const ViewerHeader = ({ index, total, onStep, onClose }) => {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} size={26} onPress={onClose} />
      {total > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('media.previousPhoto')}
            disabled={number === 1}
            onPress={() => onStep(-1)}
          />
          <AppText variant="label" aria-label={t('media.photoPosition', { number, total })}>
            {`${number} / ${total}`}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('media.nextPhoto')}
            disabled={number === total}
            onPress={() => onStep(1)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  pager: { flexDirection: 'row', alignItems: 'center' },
});

export default ViewerHeader;
