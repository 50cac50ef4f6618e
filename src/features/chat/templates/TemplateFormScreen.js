import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import limits from '../../../api/limits.json';
import { FieldLabel } from '../../../components/form/FieldLabel';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../sync/RuntimeContext';
import {
  collapseWhitespace,
  formatIdentifier,
  getParameterLabel,
  renderTemplate,
} from './templateText';
import { useTemplates } from './useTemplates';

const parameterSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'common:errors.required')
  .max(limits.templateParameterMaxLength, 'chat:templates.parameterTooLong');

const formSchema = z.object({ parameters: z.array(parameterSchema) });

function TemplatePreview({ template }) {
  const { t } = useTranslation();
  const values = useWatch({ name: 'parameters' });

  return (
    <View>
      <FieldLabel>{t('chat:templates.preview')}</FieldLabel>
      <View className="overflow-hidden rounded-[20px] bg-surface-inverse">
        <Text color="onSurfaceInverse" className="px-4 py-3">
          {renderTemplate(template, values, t)}
        </Text>
        {template.buttons.map((label, index) => (
          <View key={index} className="border-t border-track-inverse px-4 py-2.5">
            <Text variant="button" color="accent" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function TemplateForm({ conversationId, template }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime().chat;
  const { name, language, parameters: fields } = template;
  const form = useSchemaForm(formSchema, { parameters: fields.map(() => '') });

  function sendTemplate({ parameters }) {
    const text = renderTemplate(template, parameters, t);
    outbox.send(conversationId, { kind: 'text', text, template: { name, language, parameters } });
  }

  return (
    <FormScreen
      eyebrow={t('chat:details.template')}
      title={formatIdentifier(name)}
      form={form}
      submitLabel={t('chat:templates.send')}
      onSubmit={sendTemplate}
      onDone={() => router.dismissTo(`/chats/${conversationId}`)}
    >
      <TemplatePreview template={template} />
      {fields.map((field, index) => (
        <TextField
          key={index}
          name={`parameters.${index}`}
          label={getParameterLabel(field, index, t)}
          hint={field.example && t('chat:templates.example', { example: field.example })}
          nextField={index < fields.length - 1 ? `parameters.${index + 1}` : undefined}
        />
      ))}
    </FormScreen>
  );
}

export function TemplateFormScreen() {
  const { id, name, language } = useLocalSearchParams();
  const template = useTemplates().data?.find(
    (item) => item.name === name && item.language === language,
  );

  if (!template) return <Redirect href={`/chats/${id}/templates`} />;
  return <TemplateForm conversationId={id} template={template} />;
}
