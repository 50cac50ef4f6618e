import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { getMonth } from '../../lib/dates';
import { useFormatters, useToday } from '../../settings/hooks';
import { useRecordGroup, useRecordQuery } from '../../sync/hooks';
import { useUnreadCount } from '../chat/hooks';
import { listEndingContracts } from '../contracts/contractIndexes';
import { getTotalsByCurrency } from '../finances/totals';
import { TRANSACTIONS_BY_MONTH } from '../finances/transactionIndexes';

function ModuleTile({ icon, title, caption, path, isHighlighted = false }) {
  return (
    <Card
      tone={isHighlighted ? 'inverse' : 'surface'}
      onPress={() => router.push(path)}
      className="flex-1"
    >
      <IconCircle icon={icon} tone={isHighlighted ? 'accent' : 'accentSoft'} />
      <Text
        variant="rowTitle"
        weight="bold"
        color={isHighlighted ? 'onSurfaceInverse' : 'text'}
        className="mt-6"
      >
        {title}
      </Text>
      <Text variant="caption" color={isHighlighted ? 'onSurfaceInverseMuted' : 'textMuted'}>
        {caption}
      </Text>
    </Card>
  );
}

export function ChatsTile() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <ModuleTile
      isHighlighted
      icon={MessageCircle}
      title={t('home:more.chats')}
      caption={t('home:more.unread', { count: unreadCount })}
      path="/chats"
    />
  );
}

export function ContractsTile() {
  const { t } = useTranslation();
  const today = useToday();
  const count = useRecordQuery(
    ['contracts'],
    (records) => listEndingContracts(records, today).length,
    [today],
  );

  return (
    <ModuleTile
      icon={FileText}
      title={t('home:contracts.title')}
      caption={t('home:more.ending', { count })}
      path="/contracts"
    />
  );
}

export function FinancesTile() {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const month = getMonth(useToday());
  const [totals] = getTotalsByCurrency(useRecordGroup(TRANSACTIONS_BY_MONTH, month));
  const caption = totals
    ? t('home:more.balance', {
        amount: formatMoney(totals.balance, totals.currency, { signed: true }),
        month: formatMonth(month, 'short'),
      })
    : t('home:more.noBalance');

  return (
    <ModuleTile icon={Wallet} title={t('finances:title')} caption={caption} path="/finances" />
  );
}

export function SearchTile() {
  const { t } = useTranslation();

  return (
    <ModuleTile
      icon={Search}
      title={t('common:actions.search')}
      caption={t('home:more.findRecord')}
      path="/search"
    />
  );
}
