import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { colors, spacing } from '../../../constants/theme';
import { usePeopleVisibility } from '../hooks/usePeopleVisibility';

const OptInCard = () => {
  const { t } = useTranslation();
  const { isVisible, setVisibility, isSaving } = usePeopleVisibility();
  if (isVisible && !isSaving) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label">{t('people.optIn.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('people.optIn.message')}
        </AppText>
      </View>
      <Button
        size="small"
        label={t('people.optIn.action')}
        onPress={() => setVisibility(true)}
        isLoading={isSaving}
        requiresWrite
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1 },
});

export default OptInCard;
