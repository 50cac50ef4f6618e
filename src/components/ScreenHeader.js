import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '../navigation/navigation';
import { sizes } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 16;

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common:actions.back')} onPress={goBack} />;
}

/** A small `eyebrow` over a large `title`. `children` are the buttons at its end. */
export function ScreenHeader({ eyebrow, title, hasBackButton = false, children }) {
  const { width } = useWindowDimensions();
  const isCompact =
    title?.length > LONG_TITLE_LENGTH || (hasBackButton && width < sizes.narrowScreen);

  return (
    <View className="min-h-[70px] flex-row items-center gap-2 px-4 pb-3 pt-2">
      {hasBackButton && <BackButton />}
      <View className="flex-1 px-1">
        {Boolean(eyebrow) && (
          <Text variant="label" color="accentText" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text variant={isCompact ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
