import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../settings/hooks';

export function FileRow({ clientImport: { file, activity, pickFile } }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  return (
    <ListRow
      leading={<IconCircle icon={FileText} />}
      title={file.name}
      titleLineCount={2}
      subtitle={formatFileSize(file.sizeBytes)}
      trailingControl={
        <Button
          isSmall
          tone="neutral"
          label={t('imports:file.change')}
          aria-label={t('imports:file.chooseAnother')}
          disabled={activity === 'importing'}
          onPress={pickFile}
        />
      }
    />
  );
}
