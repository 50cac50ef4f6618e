import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Marks a record whose latest change has not reached the server. */
export function UnsyncedIcon({ color = 'textMuted' }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('sync:savedOnPhone')}>
      <Icon icon={CloudUpload} color={color} size={18} />
    </View>
  );
}
