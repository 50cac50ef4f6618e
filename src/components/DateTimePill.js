import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { useFormatters, useLocaleSettings, useToday } from '../settings/hooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_TIME = '09:00';

/**
 * Shows a date (`YYYY-MM-DD`) or, with `mode="time"`, a time (`HH:mm`), and opens the phone's
 * picker. While `value` is null it shows `placeholder`, and the picker opens on `initialValue`.
 */
export function DateTimePill({ mode = 'date', label, value, initialValue, placeholder, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { locale, uses24HourClock, firstWeekday } = useLocaleSettings();
  const { formatDate, formatClockTime } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const isDate = mode === 'date';
  const formatValue = () => (isDate ? formatDate(value, 'weekday', today) : formatClockTime(value));
  const text = value ? formatValue() : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} className="py-1">
        <View className="min-h-9 justify-center rounded-xl bg-surface-muted px-3">
          <Text weight="semibold" color={value ? 'text' : 'textMuted'}>
            {text}
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? initialValue ?? (isDate ? today : DEFAULT_TIME)}
          title={label}
          locale={locale}
          uses24HourClock={uses24HourClock}
          firstWeekday={firstWeekday}
          confirmLabel={t('common:actions.done')}
          cancelLabel={t('common:actions.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
