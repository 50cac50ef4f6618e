import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

function getOutlineClass(hasError, isFocused) {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent-text' : 'border-input-outline';
}

/** A labelled input. The return key moves to the field that `nextField` names. */
export function TextField({ name, label, hint, nextField, trailing, multiline, ...inputProps }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      <View
        className={`flex-row items-center rounded-field border bg-surface ${getOutlineClass(Boolean(error), isFocused)}`}
      >
        <TextInput
          ref={ref}
          testID={name}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          returnKeyType={multiline ? 'default' : 'done'}
          {...(nextField && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => setFocus(nextField),
          })}
          className={`flex-1 px-3.5 ${multiline ? 'max-h-60 min-h-24 py-3' : 'min-h-12'}`}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError error={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted" className="px-1 pt-1.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
