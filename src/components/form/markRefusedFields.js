/** Shows an error under each field of `form` that an API error's `fields` names. */
export function markRefusedFields(form, error) {
  for (const name of Object.keys(error?.fields ?? {})) {
    if (name in form.getValues()) form.setError(name, { message: 'common:errors.invalid' });
  }
}
