import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Notice } from '../../components/Notice';
import { ColumnRow } from './ColumnRow';
import { describeImportError } from './describeImportError';
import { FileOptions } from './FileOptions';
import { ResultCard } from './ResultCard';
import { buildSkippedSections, ClientPreviewRow, SkippedRow } from './resultRows';
import { StepFooter } from './StepFooter';

function buildSections(preview, columnMapping, t) {
  const { columns, clients, createdCount, updatedCount } = preview;
  const isPartial = clients.length < createdCount + updatedCount;
  const clientSection = {
    key: 'clients',
    rowType: 'client',
    title: isPartial
      ? t('imports:preview.firstClients', { count: clients.length })
      : t('common:tabs.clients'),
    items: clients.map((client, id) => ({ ...client, id })),
  };

  return [
    {
      key: 'columns',
      rowType: 'column',
      title: t('imports:columns.title'),
      items: columns.map((column) => ({
        ...column,
        id: column.index,
        field: columnMapping?.[column.index] ?? column.field,
      })),
    },
    clientSection,
    ...buildSkippedSections(preview, t),
  ].filter(({ items }) => items.length > 0);
}

function getConfirmLabel({ createdCount, updatedCount }, t) {
  if (createdCount > 0) return t('imports:preview.confirm', { count: createdCount });
  if (updatedCount > 0) return t('imports:preview.update', { count: updatedCount });
  return t('imports:preview.nothingNew');
}

function ConfirmFooter({ clientImport }) {
  const { t } = useTranslation();
  const { preview, activity, error, confirmImport, reloadPreview } = clientImport;
  const failure = error && describeImportError(error, t);
  const hasChanges = preview.createdCount + preview.updatedCount > 0;

  return (
    <StepFooter>
      {failure && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={failure.message}
          action={failure.canRetry && { label: t('common:actions.retry'), onPress: reloadPreview }}
        />
      )}
      <Button
        testID="submit"
        label={getConfirmLabel(preview, t)}
        isLoading={activity === 'importing'}
        disabled={!hasChanges || activity === 'previewing' || Boolean(error)}
        onPress={confirmImport}
      />
    </StepFooter>
  );
}

export function PreviewStep({ clientImport }) {
  const { t } = useTranslation();
  const { preview, choices, activity, setColumnField } = clientImport;
  const sections = useMemo(
    () => buildSections(preview, choices.columnMapping, t),
    [preview, choices.columnMapping, t],
  );

  function renderRow(item, { rowType }) {
    if (rowType === 'column') return <ColumnRow column={item} onChange={setColumnField} />;
    return rowType === 'client' ? <ClientPreviewRow client={item} /> : <SkippedRow item={item} />;
  }

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={renderRow}
        header={
          <>
            <ResultCard result={preview} isUpdating={activity === 'previewing'} />
            <FileOptions clientImport={clientImport} />
          </>
        }
      />
      <ConfirmFooter clientImport={clientImport} />
    </>
  );
}
