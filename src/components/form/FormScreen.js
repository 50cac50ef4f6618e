import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../navigation/navigation';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { hideToast } from '../ToastHost';
import { FormBody } from './FormBody';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

/**
 * A screen that edits `form` (from useSchemaForm). It awaits `onSubmit(values)` and passes the
 * result to `onDone`; a result of `false` keeps the form open. `deleteAction` is
 * `{ label, onDelete }`, where `onDelete` resolves to true when the screen should close.
 */
export function FormScreen({
  eyebrow,
  title,
  form,
  onSubmit,
  onDone = goBack,
  apiErrors,
  submitLabel,
  submitTone,
  deleteAction,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  // A toast from the previous screen would cover the submit button.
  useEffect(hideToast, []);

  async function submitAndLeave(values) {
    const result = await onSubmit(values);
    if (result === false) return;
    allowLeaving();
    onDone(result);
  }

  async function deleteAndLeave() {
    if (!(await deleteAction.onDelete())) return;
    allowLeaving();
    goBack();
  }

  const submission = useFormSubmit({ form, onSubmit: submitAndLeave, apiErrors });

  return (
    <Screen>
      <ScreenHeader eyebrow={eyebrow} title={title}>
        <IconButton icon={X} label={t('common:actions.close')} onPress={goBack} />
      </ScreenHeader>
      <FormBody
        form={form}
        submission={submission}
        submitLabel={submitLabel ?? t('common:actions.save')}
        submitTone={submitTone}
      >
        {children}
        {deleteAction && (
          <Button tone="danger" icon={Trash} label={deleteAction.label} onPress={deleteAndLeave} />
        )}
      </FormBody>
    </Screen>
  );
}
