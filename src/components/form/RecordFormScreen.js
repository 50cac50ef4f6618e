import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../../sync/queue/mutationFields';
import { Notice } from '../Notice';
import { useDeleteRecord } from '../useDeleteRecord';
import { FormScreen } from './FormScreen';
import { markRefusedFields } from './markRefusedFields';

/**
 * The FormScreen of a record. `editor` comes from RecordFormRoute. With `deleteLabel`, the form of
 * an existing record also offers to delete it.
 */
export function RecordFormScreen({ editor, form, deleteLabel, children, ...props }) {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord();
  const [isDeleting, setIsDeleting] = useState(false);
  const { type, record, correction } = editor;
  const isDeletedElsewhere = editor.isDeleted && !isDeleting;
  const canDelete = deleteLabel && record && !correction && !isDeletedElsewhere;

  useEffect(() => {
    markRefusedFields(form, correction?.error);
  }, [correction, form]);

  async function handleDelete() {
    setIsDeleting(true);
    const isDeleted = await deleteRecord(type, record.id, getRecordLabel(record));
    setIsDeleting(isDeleted);
    return isDeleted;
  }

  return (
    <FormScreen
      form={form}
      onSubmit={editor.saveRecord}
      deleteAction={canDelete ? { label: deleteLabel, onDelete: handleDelete } : undefined}
      {...props}
    >
      {isDeletedElsewhere && (
        <Notice icon={TriangleAlert} message={t('common:missingRecord.whileEditing')} />
      )}
      {children}
    </FormScreen>
  );
}
