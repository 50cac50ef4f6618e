import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipOptions, FilterBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { openNewRecordForm } from '../../navigation/navigation';
import { useFormatters, useToday } from '../../settings/hooks';
import { useRecordQuery } from '../../sync/hooks';
import { ContractCard } from './ContractCard';
import { countCollapsibleContracts, groupContractsByStatus } from './contractList';

const STATUS_FILTERS = ['expiring', 'active', 'expired', 'renewed'];

const renderCard = ({ item }) => <ContractCard contract={item} />;
const openNewContractForm = () => openNewRecordForm('contracts');

function StatusFilters({ groups, value, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const statusOptions = STATUS_FILTERS.map((status) => ({
    value: status,
    label: `${t(`contracts:filters.${status}`)} · ${formatNumber(groups[status].length)}`,
  }));
  const options = [{ value: 'all', label: t('contracts:filters.all') }, ...statusOptions];

  return (
    <FilterBar>
      <ChipOptions options={options} value={value} onChange={onChange} />
    </FilterBar>
  );
}

function OlderContractsToggle({ count, isExpanded, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      className="mb-2.5 min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-surface-muted px-4 py-2"
    >
      <Icon icon={Archive} color="textMuted" size={16} />
      <Text variant="caption" weight="semibold" color="textMuted" className="flex-1">
        {t('contracts:list.older', { count })}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
    </Touchable>
  );
}

function EmptyContractList({ filter, onShowAll }) {
  const { t } = useTranslation();

  return filter === 'all' ? (
    <EmptyState
      icon={FileText}
      title={t('contracts:empty.all')}
      message={t('contracts:empty.message')}
      action={{ label: t('contracts:add'), onPress: openNewContractForm }}
    />
  ) : (
    <EmptyState
      icon={FileText}
      tone="neutral"
      title={t(`contracts:empty.${filter}`)}
      action={{ label: t('common:actions.showAll'), onPress: onShowAll }}
    />
  );
}

export function ContractsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState('all');
  const [showsOlder, setShowsOlder] = useState(false);
  const groups = useRecordQuery(
    ['contracts'],
    (records) => groupContractsByStatus(records, today),
    [today],
  );
  const contracts = groups[filter];
  const olderCount = useMemo(() => countCollapsibleContracts(contracts, today), [contracts, today]);
  const shownContracts = useMemo(
    () => (showsOlder ? contracts : contracts.slice(olderCount)),
    [contracts, olderCount, showsOlder],
  );
  const eyebrow =
    groups.expiring.length > 0
      ? t('contracts:list.expiringCount', { count: groups.expiring.length })
      : t('common:recordCounts.contracts', { count: groups.all.length });

  function selectFilter(newFilter) {
    setFilter(newFilter);
    setShowsOlder(false);
  }

  return (
    <Screen testID="contracts-screen">
      <ScreenHeader
        hasBackButton
        eyebrow={groups.all.length > 0 && eyebrow}
        title={t('contracts:title')}
      >
        <IconButton
          icon={Plus}
          tone="accent"
          label={t('contracts:form.newTitle')}
          onPress={openNewContractForm}
        />
      </ScreenHeader>
      <SyncNotice />
      {groups.all.length > 0 && (
        <StatusFilters groups={groups} value={filter} onChange={selectFilter} />
      )}
      <RecordList
        data={shownContracts}
        renderItem={renderCard}
        scrollResetKey={filter}
        header={
          olderCount > 0 ? (
            <OlderContractsToggle
              count={olderCount}
              isExpanded={showsOlder}
              onPress={() => setShowsOlder(!showsOlder)}
            />
          ) : null
        }
        empty={<EmptyContractList filter={filter} onShowAll={() => selectFilter('all')} />}
      />
    </Screen>
  );
}
