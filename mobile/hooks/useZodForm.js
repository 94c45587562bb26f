import { describeIssue } from '@guzhi/contract/fieldErrors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../utils/errorMessages';

/** A react-hook-form form that validates with a contract schema and translates its errors. */
export const useZodForm = (schema, options) => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(schema, {
      error: (issue) => getFieldErrorMessage(describeIssue(issue), t),
    }),
    ...options,
  });

  /** Shows an ApiError's `fields` beside their inputs. Returns false when none is in this form. */
  const showServerErrors = (error) => {
    const values = form.getValues();
    const fieldErrors = Object.entries(error.fields ?? {})
      // The error of an array element, such as `tags.0`, belongs to the array's input.
      .map(([path, fieldError]) => ({ name: path.split('.')[0], fieldError }))
      .filter(({ name }) => name in values);

    fieldErrors.forEach(({ name, fieldError }) =>
      form.setError(name, { type: 'server', message: getFieldErrorMessage(fieldError, t) }),
    );
    return fieldErrors.length > 0;
  };

  return { ...form, showServerErrors };
};
