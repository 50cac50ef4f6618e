import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../settings/hooks';
import { FileIcon } from '../../attachments/FileIcon';

const PREVIEW_HEIGHT = 128;

function FilePreview({ file }) {
  const { formatFileSize } = useFormatters();

  if (file.kind === 'image') {
    const aspectRatio = Math.min(Math.max(file.width / file.height, 0.7), 1.6);
    return (
      <Image
        accessible
        accessibilityLabel={file.name}
        source={{ uri: file.uri }}
        cachePolicy="memory"
        style={{ height: PREVIEW_HEIGHT, width: PREVIEW_HEIGHT * aspectRatio }}
      />
    );
  }
  return (
    <View className="w-40 justify-between p-3" style={{ minHeight: PREVIEW_HEIGHT }}>
      <FileIcon mime={file.mime} size={40} />
      <View>
        <Text variant="button" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
    </View>
  );
}

/** The photos and files that the next send includes. */
export function SelectedFiles({ files, onRemove }) {
  const { t } = useTranslation();

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {files.map((file) => (
          <View key={file.uri} className="overflow-hidden rounded-[18px] bg-surface">
            <FilePreview file={file} />
            <Touchable
              aria-label={t('chat:composer.removeFile', { name: file.name })}
              onPress={() => onRemove(file)}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
            >
              <IconCircle icon={X} tone="inverse" size={28} />
            </Touchable>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
