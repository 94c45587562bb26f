import { useImperativeHandle, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import AppText from '../../../components/AppText';
import ErrorNotice from '../../../components/ErrorNotice';
import Field from '../../../components/Field';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Input from '../../../components/Input';
import { radii, sizes, spacing } from '../../../constants/theme';
import { getDisplayName } from '../../../utils/users';
import { useReplyForm } from '../hooks/useReplyForm';

/** `ref.current.replyTo(reply)` addresses the text to a reply instead of the post. */
const ReplyComposer = ({ ref, postId, draft, onCreated }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const { form, setParent, submit, error } = useReplyForm({ postId, draft, onCreated });
  const { control, formState } = form;
  const {
    field: { value: body, onChange },
    fieldState,
  } = useController({ control, name: 'body' });
  const parentAuthorName = useWatch({ control, name: 'parentAuthorName' });
  const isEmpty = body.trim() === '';
  // A multiline input can keep its grown height after it is cleared from code.
  const emptyInputStyle = { height: sizes.touchTarget * useWindowDimensions().fontScale };

  useImperativeHandle(ref, () => ({
    replyTo: (reply) => {
      const authorName = getDisplayName(reply.author, t);
      setParent(reply.id, authorName);
      // Threads are one level deep, so only a mention shows which nested reply is meant.
      if (reply.parentId && isEmpty) onChange(`@${authorName} `);
      // Android's Back hides the keyboard and keeps the focus, after which focus() does nothing.
      if (inputRef.current.isFocused()) KeyboardController.setFocusTo('current');
      else inputRef.current.focus();
    },
  }));

  return (
    <>
      <ErrorNotice error={error} />
      {parentAuthorName && (
        <View style={styles.parentRow}>
          <Icon name="return-down-forward" size={16} color="primary" />
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            style={styles.parentName}
          >
            {t('forum.replies.replyingTo', { name: parentAuthorName })}
          </AppText>
          <IconButton
            icon="close"
            label={t('forum.replies.cancelReplyTo')}
            color="textSecondary"
            size={18}
            onPress={() => setParent(null, null)}
          />
        </View>
      )}
      <Field error={!isEmpty && fieldState.error?.message}>
        <View style={styles.inputRow}>
          <Input
            ref={inputRef}
            aria-label={t('forum.replies.body')}
            placeholder={t('forum.replies.placeholder')}
            value={body}
            onChangeText={onChange}
            multiline
            readOnly={formState.isSubmitting}
            style={[styles.input, body === '' && emptyInputStyle]}
          />
          <IconButton
            icon="arrow-up"
            label={t('forum.replies.send')}
            variant="primary"
            requiresWrite
            disabled={isEmpty}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </View>
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  parentRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  parentName: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingVertical: 9,
    borderRadius: radii.xl,
  },
});

export default ReplyComposer;
