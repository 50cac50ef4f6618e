import { useFormContext, useFormState, useWatch } from 'react-hook-form';

/** Returns the form's values and errors, and `change(values)`, which checks the times at once. */
export function useEventValues() {
  const { setValue, trigger } = useFormContext();
  const { errors } = useFormState();
  const values = useWatch();

  function change(changes) {
    for (const [name, value] of Object.entries(changes))
      setValue(name, value, { shouldDirty: true });
    trigger(['endTime', 'rule']);
  }

  return { values, errors, change };
}
