import { createReplySchema } from '@guzhi/contract/posts';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useZodForm } from '../../../hooks/useZodForm';
import { useCreateReply } from './useReplyMutations';

const EMPTY_REPLY = { body: '', parentId: null, parentAuthorName: null };

/** The reply being written. It stays in `draft` until the server has accepted it. */
export const useReplyForm = ({ postId, draft, onCreated }) => {
  const form = useZodForm(createReplySchema, {
    defaultValues: draft.initialValues ?? EMPTY_REPLY,
  });
  const creation = useCreateReply(postId, draft);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => (values.body === '' ? draft.clear() : draft.save(values)),
      }),
    [subscribe, draft],
  );

  const setParent = (parentId, parentAuthorName) => {
    form.setValue('parentId', parentId);
    form.setValue('parentAuthorName', parentAuthorName);
  };

  const submit = form.handleSubmit(async (fields) => {
    try {
      const reply = await creation.mutateAsync(fields);
      form.reset(EMPTY_REPLY);
      Keyboard.dismiss();
      onCreated(reply);
    } catch (error) {
      if (form.showServerErrors(error)) creation.reset();
    }
  });

  return { form, setParent, submit, error: creation.error };
};
