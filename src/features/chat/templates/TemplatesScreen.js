import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { getErrorMessageKey } from '../../../components/errorMessages';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useRecord } from '../../../sync/hooks';
import { useWhatsAppAppAction } from '../useOpenChat';
import { openTemplateForm } from './templateRoutes';
import { formatIdentifier, renderTemplate } from './templateText';
import { useTemplates } from './useTemplates';

function TemplateCard({ template, onPress }) {
  const { t } = useTranslation();
  const examples = template.parameters.map(({ example }) => example);

  return (
    <Card onPress={onPress} className="mb-2.5 gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="rowTitle" numberOfLines={2} className="flex-1">
          {formatIdentifier(template.name)}
        </Text>
        <Badge label={template.language.replace('_', '-').toUpperCase()} />
      </View>
      <Text color="textMuted" numberOfLines={4}>
        {renderTemplate(template, examples, t).replaceAll('\n\n', '\n')}
      </Text>
    </Card>
  );
}

function TemplateList({ conversationId, query: { data: templates, error, refetch } }) {
  const { t } = useTranslation();
  const appAction = useWhatsAppAppAction(useRecord('conversations', conversationId)?.waPhone);

  if (!templates && !error) return <Skeleton rowCount={3} />;
  if (!templates) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('chat:templates.failedTitle')}
        message={error.status === 409 ? null : t(getErrorMessageKey(error))}
        action={{ label: t('common:actions.retry'), onPress: refetch }}
        secondaryAction={appAction}
      />
    );
  }
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={LayoutTemplate}
        title={t('chat:templates.emptyTitle')}
        message={t('chat:templates.emptyMessage')}
        action={appAction}
      />
    );
  }
  return templates.map((template) => (
    <TemplateCard
      key={`${template.name}:${template.language}`}
      template={template}
      onPress={() => openTemplateForm(conversationId, template)}
    />
  ));
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useTemplates();

  return (
    <Screen>
      <ScreenHeader hasBackButton eyebrow="WhatsApp" title={t('chat:templates.title')} />
      <ScrollContent onRefresh={query.refetch}>
        <TemplateList conversationId={id} query={query} />
      </ScrollContent>
    </Screen>
  );
}
