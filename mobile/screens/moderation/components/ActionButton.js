import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import { showErrorToast } from '../../../utils/toast';
import { useActionMutationOptions } from '../hooks/useActionMutationOptions';

/** A dismissal takes one tap. Every other action opens a form, because the author reads its note. */
const ActionButton = ({ item, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    ...useActionMutationOptions(item, action),
    onError: (error) => showErrorToast(error),
  });

  const startAction = () => {
    if (action === 'dismiss') mutate();
    else navigation.navigate('ModerationAction', { item, action });
  };

  return (
    <Button
      label={t(`moderation.actions.${action}.label`)}
      variant={action === 'suspend' ? 'danger' : 'secondary'}
      size="small"
      isLoading={isPending}
      requiresWrite
      onPress={startAction}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '28%', paddingHorizontal: spacing.sm },
});

export default ActionButton;
