import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { RowGroup } from './Card';
import { OptionRow } from './OptionRow';
import { SheetFrame } from './SheetFrame';

/** Shows one request of `useDialogs`: a list of options, or a confirmation. */
export function Dialog({ request, onClose }) {
  const { t } = useTranslation();
  const { title, message, options, selectedValue, confirmLabel, cancelLabel } = request;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View className="absolute inset-0">
      <SheetFrame title={title} message={message} onClose={() => onClose(undefined)}>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 px-4">
          {options ? (
            <RowGroup>
              {options.map((option, index) => (
                <OptionRow
                  key={index}
                  option={option}
                  isSelected={selectedValue !== undefined && option.value === selectedValue}
                  onPress={() => onClose(option)}
                />
              ))}
            </RowGroup>
          ) : (
            <Button
              tone={request.isDestructive ? 'danger' : 'accent'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
          )}
          <Button
            tone="surface"
            label={cancelLabel ?? t('common:actions.cancel')}
            onPress={() => onClose(undefined)}
          />
        </ScrollView>
      </SheetFrame>
    </View>
  );
}
