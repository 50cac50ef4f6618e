import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../../theme/ThemeScope';
import { sizes } from '../../theme/tokens';
import { useColors, useIsDarkTheme } from '../../theme/useTheme';
import { formatPickerValue, parsePickerValue } from './pickerValues';

function SheetButton({ label, isPrimary = false, onPress }) {
  const backgroundClass = isPrimary ? 'bg-accent' : 'bg-surface-muted';
  const textClass = isPrimary ? 'text-on-accent' : 'text-text';

  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-full px-4 active:opacity-70 ${backgroundClass}`}
    >
      <Text className={`text-center font-bold text-[16px] ${textClass}`}>{label}</Text>
    </Pressable>
  );
}

export function IosDateTimeSheet({
  mode,
  value,
  title,
  locale,
  uses24HourClock,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(value, mode));
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <ThemeScope>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable accessible={false} onPress={onCancel} className="absolute inset-0" />
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onCancel}
            className="shrink gap-2 rounded-t-[30px] bg-surface pt-6"
            style={{ paddingBottom: Math.max(insets.bottom, sizes.pageMargin) }}
          >
            <Text accessibilityRole="header" className="px-5 font-bold text-[21px] text-text">
              {title}
            </Text>
            <ScrollView
              alwaysBounceVertical={false}
              className="grow-0"
              contentContainerClassName="items-center"
            >
              <NativeDateTimePicker
                testID="native-date-time-picker"
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={selectedDate}
                onValueChange={(event, date) => setSelectedDate(date)}
                // UIDatePicker has no 24-hour option: it reads the hour cycle from its locale.
                locale={`${locale}-u-hc-${uses24HourClock ? 'h23' : 'h12'}`}
                themeVariant={isDarkTheme ? 'dark' : 'light'}
                accentColor={colors.accentText}
              />
            </ScrollView>
            <View className="flex-row gap-3 px-4">
              <SheetButton label={cancelLabel} onPress={onCancel} />
              <SheetButton
                isPrimary
                label={confirmLabel}
                onPress={() => onConfirm(formatPickerValue(selectedDate, mode))}
              />
            </View>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
