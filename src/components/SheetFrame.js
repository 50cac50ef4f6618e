import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { useBottomSpace } from './useBottomSpace';

/** A panel at the bottom of a dimmed screen, shared by Sheet and the dialogs. */
export function SheetFrame({ title, message, isTall = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { edge } = useBottomSpace();

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      className="flex-1 justify-end bg-scrim"
      style={{ paddingTop: insets.top + 16 }}
    >
      <Pressable
        role="button"
        aria-label={t('common:actions.dismiss')}
        onPress={onClose}
        className="absolute inset-0"
      />
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={isTall ? { flex: 1 } : { flexShrink: 1 }}
      >
        <View
          role="dialog"
          className={`rounded-t-[30px] bg-background pt-6 ${isTall ? 'flex-1' : 'shrink'}`}
          style={{ paddingBottom: edge }}
        >
          {Boolean(title) && (
            <View className="gap-1.5 px-5 pb-4">
              <Text variant="heading" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {Boolean(message) && <Text color="textMuted">{message}</Text>}
            </View>
          )}
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
