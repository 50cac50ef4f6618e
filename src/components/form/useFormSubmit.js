import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessageKey } from '../errorMessages';
import { usePendingAction } from '../usePendingAction';
import { markRefusedFields } from './markRefusedFields';

/**
 * Validates `form` and awaits `onSubmit(values)`. If that throws, the form keeps its values and
 * shows why. `apiErrors` maps an API error code to `{ message, field? }`, where `message` is a
 * translation key; without `field`, the key is returned as `errorKey`.
 */
export function useFormSubmit({ form, onSubmit, apiErrors = {} }) {
  const [errorKey, setErrorKey] = useState(null);

  function showError(error) {
    const { field, message = getErrorMessageKey(error) } = apiErrors[error.code] ?? {};
    if (field) {
      form.setError(field, { message }, { shouldFocus: true });
      return;
    }
    setErrorKey(message);
    markRefusedFields(form, error);
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
      Keyboard.dismiss();
    } catch (error) {
      showError(error);
    }
  }

  const [submit, isSubmitting] = usePendingAction(() => {
    setErrorKey(null);
    return form.handleSubmit(submitValues)();
  });

  return { submit, isSubmitting, errorKey };
}
