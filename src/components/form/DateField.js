import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimePill } from '../DateTimePill';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RowError } from './FieldError';

/** A row of a RowGroup whose controls move under the label when they do not fit beside it. */
export function ControlRow({ label, error, children }) {
  return (
    <View>
      <View className="min-h-14 flex-row flex-wrap items-center justify-end gap-x-2 py-1.5 pl-4 pr-3">
        <Text variant="rowTitle" weight="medium" className="grow py-2">
          {label}
        </Text>
        <View className="flex-row items-center gap-1.5">{children}</View>
      </View>
      <RowError error={error} />
    </View>
  );
}

/** A date, or a time with `mode="time"`. An optional value can be cleared to null. */
export function DateField({ name, label, isOptional = false, placeholder, ...pillProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });

  return (
    <ControlRow label={label} error={fieldState.error}>
      <DateTimePill
        label={label}
        value={field.value}
        placeholder={placeholder ?? t('common:fields.none')}
        onChange={field.onChange}
        {...pillProps}
      />
      {isOptional && Boolean(field.value) && (
        <IconButton
          icon={X}
          tone="plain"
          label={t('common:actions.clearField', { label })}
          onPress={() => field.onChange(null)}
        />
      )}
    </ControlRow>
  );
}
