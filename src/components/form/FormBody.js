import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { useAnnouncement } from '../useAnnouncement';
import { useBottomSpace } from '../useBottomSpace';

const KEYBOARD_GAP = 10;
// Leaves room for the error under the focused field.
const FIELD_GAP = 40;

/**
 * Scrolling fields over a submit button. The button and the focused field stay above the
 * keyboard. `submission` is the result of useFormSubmit.
 */
export function FormBody({ form, submission, submitLabel, submitTone, footer, children }) {
  const { t } = useTranslation();
  const { edge } = useBottomSpace();
  const [footerHeight, setFooterHeight] = useState(0);
  const { submit, isSubmitting, errorKey } = submission;
  const canRetry = errorKey === 'common:errors.network' || errorKey === 'common:errors.server';
  useAnnouncement(errorKey && t(errorKey));

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={footerHeight - edge + FIELD_GAP}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 px-4 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: edge - KEYBOARD_GAP }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="gap-2 bg-background px-4 pt-2.5"
          style={{ paddingBottom: edge }}
        >
          {errorKey && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              message={t(errorKey)}
              action={canRetry ? { label: t('common:actions.retry'), onPress: submit } : undefined}
            />
          )}
          <Button
            testID="submit"
            tone={submitTone}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
          {footer}
        </View>
      </KeyboardStickyView>
    </FormProvider>
  );
}
