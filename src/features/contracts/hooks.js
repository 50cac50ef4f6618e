import { useTranslation } from 'react-i18next';

import { useFormatters, useToday } from '../../settings/hooks';
import { useRecordGroup } from '../../sync/hooks';
import { RENEWALS_BY_CONTRACT } from './contractIndexes';
import { countDaysLeft, getContractStatus } from './contractStatus';

const COUNTDOWN_DAYS = 60;

const APPEARANCES = {
  active: { labelKey: 'contracts:status.active', tone: 'success', color: 'success' },
  expiring: { labelKey: 'contracts:status.expiring', tone: 'warning', color: 'warning' },
  expired: { labelKey: 'contracts:status.expired', tone: 'danger', color: 'danger' },
  renewed: { labelKey: 'contracts:status.renewed', tone: 'neutral', color: 'inputOutline' },
};

/** Returns `{ status, label, tone, color }`. 'renewed' takes the place of the other statuses. */
export function useContractStatus(contract) {
  const { t } = useTranslation();
  const today = useToday();
  const isRenewed = useRecordGroup(RENEWALS_BY_CONTRACT, contract.id).length > 0;
  const status = isRenewed ? 'renewed' : getContractStatus(contract, today);
  const { labelKey, tone, color } = APPEARANCES[status];

  return { status, label: t(labelKey), tone, color };
}

/** Returns `describeEnd(contract, { hasCountdown })`, as in "Ends 20 Mar · in 10 days". */
export function useEndDescriber() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return function describeEnd(contract, { hasCountdown = false } = {}) {
    const count = countDaysLeft(contract, today);
    const date = formatDate(contract.end, 'short', today);
    if (count < 0) return t('contracts:end.past', { date });
    if (count === 0) return t('contracts:end.today');
    if (hasCountdown && count <= COUNTDOWN_DAYS) return t('contracts:end.soon', { date, count });
    return t('contracts:end.future', { date });
  };
}
