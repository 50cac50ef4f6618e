import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import limits from '../../api/limits.json';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../settings/hooks';
import { useColors } from '../../theme/useTheme';
import { AttachmentRow } from './AttachmentRow';
import { usePickFiles } from './usePickFiles';

function ImportingRow() {
  const { t } = useTranslation();
  const spinner = (
    <View className="h-11 w-11 items-center justify-center">
      <ActivityIndicator color={useColors().accentText} />
    </View>
  );

  return <ListRow leading={spinner} title={t('attachments:preparing')} titleColor="textMuted" />;
}

/** A card with the files `ids` and a row that adds more. `onImport(id)` receives each draft. */
export function AttachmentList({ ids, onImport, renderControl }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const maxCount = limits.attachmentsPerContractMax - ids.length;
  const maxSize = formatFileSize(limits.attachmentMaxBytes);
  const { pickFiles, isImporting } = usePickFiles({ maxCount, onImport });

  return (
    <RowGroup>
      {ids.map((id) => (
        <AttachmentRow key={id} id={id} renderControl={renderControl} />
      ))}
      {isImporting ? (
        <ImportingRow />
      ) : (
        <ListRow
          leading={<IconCircle icon={Plus} tone="neutral" />}
          title={t('attachments:add')}
          subtitle={ids.length === 0 && t('attachments:addHint', { maxSize })}
          lineCount={2}
          trailing={null}
          aria-label={t('attachments:add')}
          onPress={pickFiles}
        />
      )}
    </RowGroup>
  );
}
