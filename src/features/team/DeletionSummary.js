import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** What a deletion does. Each of `effects` is `{ icon, text }`. */
export function DeletionSummary({ title, effects }) {
  return (
    <Card tone="danger" className="gap-3">
      <Text variant="cardTitle" color="danger" role="heading">
        {title}
      </Text>
      {effects.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} color="danger" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
