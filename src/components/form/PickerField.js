import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PickerSheet } from '../PickerSheet';
import { useGuardedAction } from '../useGuardedAction';
import { ValueRow } from '../ValueRow';
import { RowError } from './FieldError';

/**
 * A row of a RowGroup that opens a searchable list (see PickerSheet). `valueLabel` describes the
 * current value. An option with `createValue` makes its value when chosen, such as a new record.
 */
export function PickerField({ name, label, valueLabel, placeholder, searchHint, listOptions }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const runGuarded = useGuardedAction();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option) {
    setIsOpen(false);
    if (option.createValue) runGuarded(async () => field.onChange(await option.createValue()));
    else field.onChange(option.value);
  }

  return (
    <View>
      <ValueRow
        label={label}
        value={valueLabel}
        placeholder={placeholder ?? t('common:fields.none')}
        onPress={openPicker}
      />
      <RowError error={fieldState.error} />
      {isOpen && (
        <PickerSheet
          title={label}
          placeholder={searchHint}
          listOptions={listOptions}
          selectedValue={field.value}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
