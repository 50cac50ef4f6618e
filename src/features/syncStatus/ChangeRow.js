import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialogs } from '../../components/DialogProvider';
import { Text } from '../../components/Text';
import { useGuardedAction } from '../../components/useGuardedAction';
import { openRecordForm } from '../../navigation/navigation';
import { useFormatters, useLocaleSettings } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { describeChangedFields, getReasonKey, isRejectedAsDeleted } from './describeChange';

function ChangedFields({ item }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const formatters = useFormatters();
  const { timeZone } = useLocaleSettings();
  const lines = describeChangedFields(item, { t, formatters, timeZone, records });
  if (lines.length === 0) return null;

  return (
    <View className="gap-1 rounded-field bg-background px-3 py-2.5">
      {lines.map(({ label, text }) => (
        <Text key={label} selectable variant="caption" color="textMuted">
          {label}: <Text variant="caption">{text}</Text>
        </Text>
      ))}
    </View>
  );
}

function ChangeActions({ item }) {
  const { t } = useTranslation();
  const { mutations } = useRuntime();
  const { confirm } = useDialogs();
  const runGuarded = useGuardedAction();
  const isRejected = item.state === 'rejected';

  async function discardChange() {
    const isConfirmed = await confirm({
      title: t('sync:discard.title'),
      message: item.action === 'create' ? t('sync:discard.create') : t('sync:discard.other'),
      confirmLabel: t('sync:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runGuarded(() => mutations.discard(item.id));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {item.action !== 'delete' && (
        <Button
          isSmall
          tone={isRejected ? 'accent' : 'neutral'}
          label={isRejected ? t('sync:correct') : t('common:actions.edit')}
          onPress={() => openRecordForm(item.type, item.recordId, { mutationId: item.id })}
        />
      )}
      {isRejected && !isRejectedAsDeleted(item) && (
        <Button
          isSmall
          tone="neutral"
          label={t('common:actions.retry')}
          onPress={() => runGuarded(() => mutations.retry(item.id))}
        />
      )}
      <Button isSmall tone="neutral" label={t('sync:discard.action')} onPress={discardChange} />
    </View>
  );
}

export const ChangeRow = memo(function ChangeRow({ item }) {
  const { t } = useTranslation();
  const reasonKey = getReasonKey(item);

  return (
    <View className="gap-2.5 p-4">
      <View>
        <Text variant="caption" color="textMuted">
          {t(`common:recordTypes.${item.type}`)} · {t(`sync:actions.${item.action}`)}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {item.label}
        </Text>
        {reasonKey && (
          <Text
            variant="caption"
            weight="semibold"
            color={item.state === 'rejected' ? 'danger' : 'warning'}
          >
            {t(reasonKey)}
          </Text>
        )}
      </View>
      <ChangedFields item={item} />
      <ChangeActions item={item} />
    </View>
  );
});
