import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { RowGroup } from './Card';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** Fills a screen that has nothing to show. Each action holds the props of a Button. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }) {
  return (
    <View className="items-center px-6 py-10">
      <IconCircle icon={icon} tone={tone} size={76} />
      <Text variant="heading" role="heading" className="mt-5 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" className="mt-2 max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-6 min-w-52" {...action} />}
      {secondaryAction && (
        <Button tone="surface" className="mt-2.5 min-w-52" {...secondaryAction} />
      )}
    </View>
  );
}

export function NoMatchState({ query, action }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common:noMatch.title')}
      message={t('common:noMatch.message', { query: query.trim() })}
      action={action}
    />
  );
}

/** Stands for an empty section. `addLabel` names the Add button for screen readers. */
export function EmptyCard({ icon, title, message, addLabel, onAdd }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={title}
        subtitle={message}
        lineCount={3}
        trailingControl={
          onAdd && (
            <Button isSmall label={t('common:actions.add')} aria-label={addLabel} onPress={onAdd} />
          )
        }
      />
    </RowGroup>
  );
}
