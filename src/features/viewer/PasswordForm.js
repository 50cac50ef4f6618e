import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PasswordField } from '../../components/form/inputFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { sizes } from '../../theme/tokens';

const SUBMIT_BUTTON_SPACE = 120;

const schema = z.object({ password: z.string().min(1, 'common:errors.required') });

/** Covers a PDF until its password is entered. The password is not stored. */
export function PasswordForm({ isWrong, isChecking, onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { password: '' });
  const submit = () => form.handleSubmit(({ password }) => onSubmit(password))();

  useEffect(() => {
    if (!isWrong) return;
    form.setError('password', { message: 'viewer:password.wrong' }, { shouldFocus: true });
  }, [form, isWrong]);

  return (
    <View className="absolute inset-0 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_SPACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: sizes.pageMargin }}
      >
        <EmptyState
          icon={Lock}
          title={t('viewer:password.title')}
          message={t('viewer:password.message')}
        />
        <FormProvider {...form}>
          <PasswordField autoComplete="off" returnKeyType="go" onSubmitEditing={submit} />
        </FormProvider>
        <Button
          className="my-4"
          label={t('viewer:password.submit')}
          isLoading={isChecking}
          onPress={submit}
        />
      </KeyboardAwareScrollView>
    </View>
  );
}
