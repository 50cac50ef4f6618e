import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { describeImportError } from './describeImportError';
import { FileRow } from './FileRow';

export function ReadingStep({ clientImport }) {
  const { t } = useTranslation();
  const label = t('imports:file.reading');

  return (
    <ScrollContent>
      <RowGroup>
        <FileRow clientImport={clientImport} />
      </RowGroup>
      <Section title={label}>
        <ProgressBar percent={clientImport.progress * 100} label={label} className="mx-1 mb-2" />
        <Skeleton />
      </Section>
    </ScrollContent>
  );
}

export function FailureStep({ clientImport: { file, error, pickFile, reloadPreview } }) {
  const { t } = useTranslation();
  const { message, canRetry } = describeImportError(error, t);
  const pickAction = { label: t('imports:file.chooseAnother'), onPress: pickFile };

  return (
    <ScrollContent>
      <EmptyState
        icon={canRetry ? CloudOff : FileX}
        tone={canRetry ? 'warning' : 'danger'}
        title={file ? t('imports:errors.title', { name: file.name }) : t('imports:errors.noFile')}
        message={message}
        action={
          canRetry ? { label: t('common:actions.retry'), onPress: reloadPreview } : pickAction
        }
        secondaryAction={canRetry ? pickAction : undefined}
      />
    </ScrollContent>
  );
}
