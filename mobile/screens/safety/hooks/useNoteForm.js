import { useMutation } from '@tanstack/react-query';

import { useZodForm } from '../../../hooks/useZodForm';

/** A form with one text field, `noteName`, whose screen closes once the mutation succeeds. */
export const useNoteForm = ({ schema, noteName = 'note', defaultValues, ...mutationOptions }) => {
  const { control, formState, handleSubmit } = useZodForm(schema, {
    defaultValues: { [noteName]: '', ...defaultValues },
  });
  const { mutate, isPending, isSuccess, error } = useMutation(mutationOptions);

  return {
    control,
    guardProps: { hasChanges: Boolean(formState.dirtyFields[noteName]), isSaved: isSuccess },
    formScreenProps: {
      onSubmit: handleSubmit((fields) => mutate(fields)),
      isSubmitting: isPending,
      error,
    },
  };
};
