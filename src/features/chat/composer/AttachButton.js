import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDialogs } from '../../../components/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../services/ServicesContext';
import { useColors } from '../../../theme/useTheme';
import { openTemplates } from '../templates/templateRoutes';

/** Opens the menu of what else can be sent. `selection` comes from useFileSelection. */
export function AttachButton({ conversationId, selection }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { linking } = useServices();
  const colors = useColors();
  const label = t('chat:composer.attach');
  const options = [
    { icon: Camera, label: t('chat:composer.takePhoto'), onSelect: selection.takePhoto },
    { icon: FileText, label: t('chat:composer.file'), onSelect: selection.pickDocuments },
    {
      icon: LayoutTemplate,
      label: t('chat:composer.template'),
      onSelect: () => openTemplates(conversationId),
    },
    !selection.hasPhotoAccess && {
      icon: Settings,
      label: t('chat:composer.allowPhotos'),
      onSelect: linking.openSettings,
    },
  ].filter(Boolean);

  if (selection.isPicking) {
    return <ActivityIndicator color={colors.textMuted} style={{ width: 44, height: 44 }} />;
  }
  return (
    <IconButton
      icon={Paperclip}
      tone="plain"
      label={label}
      onPress={() => showMenu({ title: label, options })}
    />
  );
}
