import { useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';

import { ThemeScope } from '../../src/theme/ThemeScope';
import { useIsDarkTheme } from '../../src/theme/useTheme';

function DialogButton({ label, isPrimary = false, disabled = false, onPress }) {
  const background = isPrimary ? 'bg-accent' : 'bg-surface-muted';
  const color = isPrimary ? 'text-on-accent' : 'text-text';

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`h-12 flex-1 items-center justify-center rounded-full ${background}`}
    >
      <Text className={`font-bold text-base ${color}`}>{label}</Text>
    </Pressable>
  );
}

/** Stands in for the system's date and time pickers. It is open while it is mounted. */
export function PreviewDateTimePicker({ mode, value, title, onConfirm, onCancel }) {
  const [draft, setDraft] = useState(value ?? '');
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';

  return (
    <Modal transparent onRequestClose={onCancel}>
      <ThemeScope>
        <View className="flex-1 justify-center bg-scrim p-6">
          <View testID="date-time-picker" className="gap-4 rounded-highlight bg-surface p-5">
            <Text role="heading" className="font-bold text-lg text-text">
              {title}
            </Text>
            <input
              type={mode}
              aria-label={title}
              value={draft}
              style={{ colorScheme }}
              onChange={(event) => setDraft(event.target.value)}
              className="h-12 rounded-field border border-input-outline bg-surface px-4 font-medium text-base text-text"
            />
            <View className="flex-row gap-3">
              <DialogButton label="Cancel" onPress={onCancel} />
              <DialogButton
                label="Done"
                isPrimary
                disabled={draft === ''}
                onPress={() => onConfirm(draft)}
              />
            </View>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
