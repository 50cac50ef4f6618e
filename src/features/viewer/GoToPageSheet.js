import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet } from '../../components/Sheet';

function buildSchema(pageCount) {
  const isPageNumber = (text) => /^\d+$/.test(text) && text >= 1 && text <= pageCount;
  return z.object({
    pageNumber: z.string().trim().refine(isPageNumber, 'viewer:jump.invalid').transform(Number),
  });
}

export function GoToPageSheet({ title, pageCount, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(buildSchema(pageCount), { pageNumber: '' });
  const submit = () => form.handleSubmit(({ pageNumber }) => onSubmit(pageNumber))();

  return (
    <Sheet title={title} onClose={onClose}>
      <FormProvider {...form}>
        <View className="gap-4 px-4">
          <TextField
            autoFocus
            name="pageNumber"
            label={t('viewer:jump.label', { pageCount })}
            inputMode="numeric"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Button label={t('viewer:jump.submit')} onPress={submit} />
        </View>
      </FormProvider>
    </Sheet>
  );
}
