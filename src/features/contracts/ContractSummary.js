import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { countDaysBetween } from '../../lib/dates';
import { useFormatters, useToday } from '../../settings/hooks';
import { useIsUnsynced, useRecord } from '../../sync/hooks';
import { countDaysLeft, getElapsedPercent } from './contractStatus';
import { ContractStatusBadge } from './ContractStatusBadge';

const LONG_TITLE_LENGTH = 40;
const LONG_AMOUNT_LENGTH = 13;

function describeTimeLeft(t, contract, today) {
  const daysToStart = countDaysBetween(today, contract.start);
  const daysLeft = countDaysLeft(contract, today);
  if (daysToStart > 0) return t('contracts:detail.startsIn', { count: daysToStart });
  if (daysLeft > 0) return t('contracts:detail.daysLeft', { count: daysLeft });
  if (daysLeft < 0) return t('contracts:detail.endedAgo', { count: -daysLeft });
  return t('contracts:end.today');
}

function PeriodBoundary({ label, date, otherDate, className = '' }) {
  const { formatDate } = useFormatters();
  const today = useToday();
  // In a period that spans years, both boundaries name theirs.
  const referenceDate = date.slice(0, 4) === otherDate.slice(0, 4) ? today : otherDate;

  return (
    <View className="flex-1">
      <Text variant="caption" color="onSurfaceInverseMuted" className={className}>
        {label}
      </Text>
      <Text weight="semibold" color="onSurfaceInverse" className={className}>
        {formatDate(date, 'short', referenceDate)}
      </Text>
    </View>
  );
}

/** The title of a contract, over a card with its amount, status and period. */
export function ContractSummary({ contract }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const amount = formatMoney(contract.amount, contract.currency);
  const client = useRecord('clients', contract.clientId);
  const isUnsynced = useIsUnsynced('contracts', contract.id);

  return (
    <View>
      <View className="px-1 pb-4">
        <Text variant="label" color="accentText" numberOfLines={1}>
          {client?.name ?? t('common:recordTypes.contracts')}
        </Text>
        <Text
          selectable
          role="heading"
          variant={contract.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {contract.title}
        </Text>
        {isUnsynced && (
          <Text variant="caption" color="textMuted">
            {t('sync:savedOnPhone')}
          </Text>
        )}
      </View>
      <Card tone="inverse">
        <View className="flex-row items-center gap-3">
          <Text color="onSurfaceInverseMuted" className="flex-1">
            {describeTimeLeft(t, contract, today)}
          </Text>
          <ContractStatusBadge contract={contract} />
        </View>
        <Text
          variant={amount.length > LONG_AMOUNT_LENGTH ? 'heading' : 'display'}
          color="onSurfaceInverse"
          isTabular
          selectable
          className="mt-1"
        >
          {amount}
        </Text>
        <ProgressBar
          percent={getElapsedPercent(contract, today)}
          label={t('contracts:elapsed')}
          color="accent"
          trackColor="trackInverse"
          className="my-3.5"
        />
        <View className="flex-row gap-3">
          <PeriodBoundary
            label={t('contracts:fields.start')}
            date={contract.start}
            otherDate={contract.end}
          />
          <PeriodBoundary
            label={t('contracts:fields.end')}
            date={contract.end}
            otherDate={contract.start}
            className="text-right"
          />
        </View>
      </Card>
    </View>
  );
}
