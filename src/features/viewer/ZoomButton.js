import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useBottomSpace } from '../../components/useBottomSpace';

/** Does what a double tap does, for those who cannot use the gesture. */
export function ZoomButton({ isZoomed, ...props }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={isZoomed ? t('viewer:zoomOut') : t('viewer:zoomIn')}
      {...props}
    />
  );
}

export function FloatingZoomButton(props) {
  const { edge } = useBottomSpace();

  return (
    <View className="absolute right-5" style={{ bottom: edge }}>
      <ZoomButton tone="inverse" {...props} />
    </View>
  );
}
