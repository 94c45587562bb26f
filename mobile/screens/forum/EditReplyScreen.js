import { MAX_LENGTH } from '@guzhi/contract/limits';
import { updateReplySchema } from '@guzhi/contract/posts';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../utils/toast';
import { useUpdateReply } from './hooks/useReplyMutations';

const EditReplyScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, body } = route.params;
  const { control, formState, handleSubmit } = useZodForm(updateReplySchema, {
    defaultValues: { body },
  });
  const { mutate, isPending, isSuccess, error } = useUpdateReply(id);

  const saveReply = (fields) =>
    mutate(fields, { onSuccess: () => showToast(t('forum.replies.updated')) });

  return (
    <FormScreen
      title={t('forum.replies.edit')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(saveReply)}
      isSubmitting={isPending}
      error={error}
    >
      <FormTextField
        control={control}
        name="body"
        label={t('forum.replies.body')}
        maxGraphemeCount={MAX_LENGTH.reply}
        multiline
        minHeight={200}
        autoFocus
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSaved={isSuccess} />
    </FormScreen>
  );
};

export default EditReplyScreen;
