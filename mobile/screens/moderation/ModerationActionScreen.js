import { MAX_LENGTH } from '@guzhi/contract/limits';
import { actionFormSchema } from '@guzhi/contract/moderation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import AuthorRow from '../../components/AuthorRow';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { spacing } from '../../constants/theme';
import { useNoteForm } from '../safety/hooks/useNoteForm';
import { ACTION_STYLES } from './actions';
import ActionOptions from './components/ActionOptions';
import { useActionMutationOptions } from './hooks/useActionMutationOptions';

const ModerationActionScreen = ({ route }) => {
  const { t } = useTranslation();
  const { item, action } = route.params;
  const { control, guardProps, formScreenProps } = useNoteForm({
    schema: actionFormSchema,
    defaultValues: {
      reason: item.defaultReason,
      hideScope: item.targetType === 'user' && item.hiddenBy === null ? 'none' : 'target',
      shouldRestoreContent: true,
    },
    ...useActionMutationOptions(item, action),
  });
  const title = t(`moderation.actions.${action}.title`);

  return (
    <FormScreen title={title} submitLabel={title} {...formScreenProps}>
      <Card style={styles.summary}>
        <AuthorRow author={item.author} detail={t(`safety.targetTypes.${item.targetType}`)} />
        {Boolean(item.content?.text) && (
          <AppText variant="small" numberOfLines={2}>
            {item.content.text}
          </AppText>
        )}
        <Notice text={t(`moderation.actions.${action}.effect`)} {...ACTION_STYLES[action]} />
      </Card>
      <ActionOptions control={control} item={item} action={action} />
      <FormTextField
        control={control}
        name="note"
        label={t('moderation.form.note')}
        hint={t('moderation.form.noteHint')}
        maxGraphemeCount={MAX_LENGTH.note}
        isOptional
        multiline
        minHeight={88}
      />
      <UnsavedChangesGuard {...guardProps} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.gutter },
});

export default ModerationActionScreen;
