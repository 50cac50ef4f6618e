import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../components/form/FieldError';
import { FieldLabel } from '../../components/form/FieldLabel';
import { IconButton } from '../../components/IconButton';
import { useRuntime } from '../../sync/RuntimeContext';
import { AttachmentList } from '../attachments/AttachmentList';

/** Returns `trackDraft(id)`. A tracked draft that is still unsaved is deleted on unmount. */
function useDraftCleanUp() {
  const { attachments, services } = useRuntime();
  const draftIdsRef = useRef(null);

  useEffect(() => {
    const draftIds = [];
    draftIdsRef.current = draftIds;
    return () => {
      draftIdsRef.current = null;
      Promise.all(draftIds.map(attachments.discardDraft)).catch(services.crashReports.captureError);
    };
  }, [attachments, services]);

  // A large copy can finish after the form has closed.
  return (id) =>
    draftIdsRef.current ? draftIdsRef.current.push(id) : attachments.discardDraft(id);
}

/** Edits `attachmentIds`, which also lists the files that are not uploaded yet. */
export function FilesField() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name: 'attachmentIds' });
  const trackDraft = useDraftCleanUp();

  async function addFile(id) {
    await trackDraft(id);
    field.onChange([...getValues('attachmentIds'), id]);
  }

  return (
    <View>
      <FieldLabel>{t('attachments:title')}</FieldLabel>
      <AttachmentList
        ids={field.value}
        onImport={addFile}
        renderControl={({ id, name }) => (
          <IconButton
            icon={X}
            tone="plain"
            label={t('attachments:actions.remove', { name })}
            onPress={() => field.onChange(field.value.filter((other) => other !== id))}
          />
        )}
      />
      <FieldError error={fieldState.error} />
    </View>
  );
}
