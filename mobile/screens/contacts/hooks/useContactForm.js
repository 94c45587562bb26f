import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../../hooks/useZodForm';
import { getOwnContactDetails } from '../../../services/contactsApi';
import { showToast } from '../../../utils/toast';
import { contactKeys, refreshContacts, storeContact } from './contactCache';

/**
 * The form of a request or an acceptance. It starts with the details that the user last gave.
 * `save(fields)` resolves to the contact.
 */
export const useContactForm = ({ schema, otherValues, save }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const { data: details } = useQuery({
    queryKey: contactKeys.ownDetails,
    queryFn: ({ signal }) => getOwnContactDetails({ signal }),
    meta: { isTransient: true },
  });
  const { control, handleSubmit, formState } = useZodForm(schema, {
    values: { ...otherValues, wechatId: details?.wechatId ?? '', phone: details?.phone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const isEdited = Object.keys(formState.dirtyFields).length > 0;

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (fields) => save(fields),
    onSuccess: (contact) => {
      storeContact(queryClient, contact.user.id, contact);
      showToast(t(`contacts.${contact.state}.saved`));
    },
    onError: ({ status }) => {
      if (status === 404) refreshContacts(queryClient);
    },
  });

  return {
    control,
    guardProps: { hasChanges: isEdited, isSaved: isSuccess },
    screenProps: {
      onSubmit: handleSubmit((fields) => mutate(fields)),
      isSubmitting: isPending,
      error,
    },
  };
};
