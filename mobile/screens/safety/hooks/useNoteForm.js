import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useZodForm } from '../../../hooks/useZodForm';

/** A form with one text field, `noteName`, whose screen closes once the mutation succeeds. */
export const useNoteForm = ({ schema, noteName = 'note', defaultValues, ...mutationOptions }) => {
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useZodForm(schema, {
    defaultValues: { [noteName]: '', ...defaultValues },
  });
  const { mutate, isPending, isSuccess, error } = useMutation(mutationOptions);

  // Leave only after the render that turns the unsaved changes guard off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return {
    control,
    hasUnsentNote: Boolean(formState.dirtyFields[noteName]) && !isSuccess,
    formScreenProps: {
      onSubmit: handleSubmit((fields) => mutate(fields)),
      isSubmitting: isPending,
      error,
    },
  };
};
