import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { formatPhone } from '../../lib/phone';
import { useIsUnsynced } from '../../sync/hooks';

const LONG_NAME_LENGTH = 18;

export function ClientSummary({ client }) {
  const { t } = useTranslation();
  const isUnsynced = useIsUnsynced('clients', client.id);
  const details = [
    client.company,
    formatPhone(client.phone),
    client.email,
    isUnsynced && t('sync:savedOnPhone'),
  ];

  return (
    <View className="flex-row items-center gap-3.5 px-1 pb-4">
      <Avatar name={client.name} size={64} tone="accent" />
      <View className="flex-1">
        <Text
          selectable
          role="heading"
          variant={client.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        >
          {client.name}
        </Text>
        <Text selectable variant="caption" color="textMuted">
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
    </View>
  );
}
