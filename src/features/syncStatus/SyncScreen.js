import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useMutationItems, useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { ChangeRow } from './ChangeRow';
import { useSyncSummary } from './useSyncSummary';

const STATES = ['rejected', 'waiting', 'pending'];

function renderChangeRow(item) {
  return <ChangeRow item={item} />;
}

function SummaryCard() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const { icon, tone, title, lastSyncText } = useSyncSummary();

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} size={52} />
        <View className="flex-1">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {lastSyncText}
          </Text>
        </View>
      </View>
      <Button isSmall tone="neutral" label={t('sync:syncNow')} onPress={() => sync.run()} />
    </Card>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const items = useMutationItems();
  const sections = useMemo(
    () =>
      STATES.map((state) => {
        const stateItems = items.filter((item) => item.state === state);
        const title = t(`sync:sections.${state}`);
        return { key: state, title, count: stateItems.length, items: stateItems };
      }).filter((section) => section.count > 0),
    [items, t],
  );

  return (
    <Screen>
      <ScreenHeader hasBackButton eyebrow={team?.name} title={t('sync:title')} />
      <GroupedList
        header={<SummaryCard />}
        sections={sections}
        renderRow={renderChangeRow}
        empty={
          <Text variant="caption" color="textMuted" className="px-1 pt-4">
            {t('sync:explanation')}
          </Text>
        }
      />
    </Screen>
  );
}
