import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipOptions } from '../Chip';
import { useDialogs } from '../DialogProvider';
import { ValueRow } from '../ValueRow';
import { FieldError, RowError } from './FieldError';
import { FieldLabel } from './FieldLabel';

/** A few options, all in view as chips. */
export function ChipField({ name, label, options, tone }) {
  const { field, fieldState } = useController({ name });

  return (
    <View>
      {Boolean(label) && <FieldLabel>{label}</FieldLabel>}
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <ChipOptions options={options} value={field.value} onChange={field.onChange} tone={tone} />
      </View>
      <FieldError error={fieldState.error} />
    </View>
  );
}

/** A row of a RowGroup that opens a short list of options (see OptionRow). */
export function SelectField({ name, label, options }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const { field, fieldState } = useController({ name });

  async function chooseValue() {
    const value = await chooseOption({ title: label, options, selectedValue: field.value });
    if (value !== undefined) field.onChange(value);
  }

  return (
    <View>
      <ValueRow
        label={label}
        value={options.find((option) => option.value === field.value)?.label}
        placeholder={t('common:fields.none')}
        onPress={chooseValue}
      />
      <RowError error={fieldState.error} />
    </View>
  );
}
